import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui";

import { LinkChip } from "../LinkChip";

/** The ways to identify and diagnose that need no photo recognition. */
export function PhotoAlternatives({
  onPickSymptoms,
}: {
  onPickSymptoms: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ChipGroup>
      <LinkChip
        icon="search"
        label={t("assistant.alternatives.searchCatalog")}
        onPress={() =>
          navigation.navigate("Tabs", {
            screen: "CatalogTab",
            params: { screen: "Catalog", pop: true },
          })
        }
      />
      <LinkChip
        icon="medkit-outline"
        label={t("assistant.picker.open")}
        onPress={onPickSymptoms}
      />
    </ChipGroup>
  );
}
