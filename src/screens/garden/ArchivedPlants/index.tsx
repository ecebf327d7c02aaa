import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import {
  Button,
  LIST_PROPS,
  Notice,
  Screen,
  ScreenContent,
  StatusView,
} from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectArchivedPlants } from "@/store/garden/gardenSelectors";

import { ArchivedPlantCard } from "./ArchivedPlantCard";

export function ArchivedPlantsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plants = useAppSelector(selectArchivedPlants);

  return (
    <Screen>
      <TopBar title={t("garden.archive.title")} />
      {plants.length > 0 ? (
        <FlashList
          {...LIST_PROPS}
          data={plants}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ArchivedPlantCard plant={item} />}
          ListHeaderComponent={
            <Notice icon="archive-outline" message={t("garden.archive.hint")} />
          }
        />
      ) : (
        <ScreenContent>
          <StatusView
            title={t("garden.archive.emptyTitle")}
            message={t("garden.archive.emptyMessage")}
          >
            <Button
              variant="secondary"
              label={t("garden.archive.emptyAction")}
              onPress={navigation.goBack}
            />
          </StatusView>
        </ScreenContent>
      )}
    </Screen>
  );
}
