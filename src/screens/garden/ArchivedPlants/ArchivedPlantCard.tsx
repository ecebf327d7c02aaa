import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import {
  AppPressable,
  AppText,
  Button,
  Card,
  Icon,
  Tag,
} from "@/components/ui";
import { formatDate } from "@/helpers/calendar/formatDate";
import { formatHarvestTotals } from "@/helpers/garden/formatHarvest";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { usePlantActions } from "@/hooks/garden/usePlantActions";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { useGetHarvestTotalsQuery } from "@/store/garden/historyApi";

import { styles } from "./styles";

export function ArchivedPlantCard({
  plant,
}: {
  plant: GardenPlant;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const name = getPlantName(plant, useLanguage());
  const { restorePlant } = usePlantActions(plant);
  const { currentData: totals } = useGetHarvestTotalsQuery({
    plantId: plant.id,
  });
  const harvestText = totals && formatHarvestTotals(t, totals);

  return (
    <Card style={styles.card}>
      <AppPressable
        onPress={() =>
          navigation.navigate("PlantDetail", { plantId: plant.id })
        }
        style={styles.link}
      >
        <PlantPicture
          catalogPlant={plant.catalogPlant}
          photo={plant.latestPhoto}
          size={88}
        />
        <View style={styles.details}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t("garden.archive.origin", {
              space: plant.space.name,
              date: formatDate(t, plant.plantedAt, today),
            })}
          </AppText>
          {harvestText ? (
            <Tag tone="warning" icon="basket" label={harvestText} />
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </AppPressable>
      <Button
        variant="secondary"
        size="compact"
        icon="refresh"
        label={t("plant.restore.action")}
        accessibleName={t("plant.restore.actionForPlant", { name })}
        onPress={restorePlant}
      />
    </Card>
  );
}
