import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantSummaryRow } from "@/components/garden/PlantSummaryRow";
import { TopBar } from "@/components/navigation/TopBar";
import {
  Button,
  Card,
  LIST_PROPS,
  Screen,
  ScreenContent,
  StatusView,
} from "@/components/ui";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { usePlantActions } from "@/hooks/garden/usePlantActions";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectArchivedPlants } from "@/store/garden/gardenSelectors";

import { styles } from "./styles";

function ArchivedPlantRow({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getPlantName(plant, useLanguage());
  const { restorePlant } = usePlantActions(plant);

  return (
    <Card isList style={styles.row}>
      <View style={styles.link}>
        <PlantSummaryRow
          plant={plant}
          onPress={() =>
            navigation.navigate("PlantDetail", { plantId: plant.id })
          }
        />
      </View>
      <Button
        variant="secondary"
        size="compact"
        label={t("plant.restore.action")}
        accessibleName={t("plant.restore.actionForPlant", { name })}
        onPress={restorePlant}
      />
    </Card>
  );
}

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
          renderItem={({ item }) => <ArchivedPlantRow plant={item} />}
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
