import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import { LIST_PROPS, Screen } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlants } from "@/store/catalog/catalogSlice";

import { CreditsHeader } from "./CreditsHeader";
import { PlantCredits } from "./PlantCredits";

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  // An unpublished plant still shows its photos in the gardens that have it.
  const plants = useAppSelector(selectCatalogPlants);

  return (
    <Screen>
      <TopBar title={t("account.credits.title")} />
      <FlashList
        {...LIST_PROPS}
        data={plants.filter(({ photos }) => photos.length > 0)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PlantCredits plant={item} />}
        ListHeaderComponent={CreditsHeader}
      />
    </Screen>
  );
}
