import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import {
  AppPressable,
  AppText,
  Card,
  IconButton,
  ProgressBar,
  Tag,
} from "@/components/ui";
import { formatDueStatus } from "@/helpers/garden/formatSchedule";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { getMoistureFraction } from "@/helpers/garden/getMoistureFraction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { selectGardenPlant } from "@/store/garden/gardenSelectors";

import { SyncMarker } from "../SyncMarker";

import { styles } from "./styles";

interface PlantRowProps {
  plantId: string;
  onWater: (plants: GardenPlant[]) => void;
  onStillWet: (plant: GardenPlant) => void;
}

export const PlantRow = memo(function PlantRow({
  plantId,
  onWater,
  onStillWet,
}: PlantRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const plant = useAppSelector((state) => selectGardenPlant(state, plantId));
  if (!plant) return null;

  const name = getPlantName(plant, language);
  const status = formatDueStatus(t, plant.schedule, today);
  const isDue = plant.schedule.dueDate <= today;
  const isOverdue = plant.schedule.dueDate < today;

  return (
    <Card style={styles.card}>
      <AppPressable
        onPress={() => navigation.navigate("PlantDetail", { plantId })}
        style={styles.link}
      >
        <PlantPicture
          catalogPlant={plant.catalogPlant}
          photo={plant.latestPhoto}
          size={62}
        />
        <View style={styles.details}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <SyncMarker syncState={plant.syncState} />
          </View>
          <View style={styles.status}>
            {isOverdue ? (
              <Tag tone="error" label={status} />
            ) : (
              <AppText
                variant="caption"
                color={isDue ? "water" : "textSecondary"}
              >
                {status}
              </AppText>
            )}
          </View>
          {/* The key stops a recycled row from animating between two plants. */}
          <ProgressBar
            key={plantId}
            fraction={getMoistureFraction(plant.schedule, today)}
            color={isOverdue ? "error" : "water"}
          />
        </View>
      </AppPressable>
      {isDue ? (
        <IconButton
          icon="time-outline"
          variant="plain"
          label={t("watering.stillWet.actionForPlant", { name })}
          onPress={() => onStillWet(plant)}
        />
      ) : (
        <View style={styles.spacer} />
      )}
      <IconButton
        icon="water"
        variant={isDue ? "water" : "waterSecondary"}
        label={t("watering.waterPlant", { name })}
        onPress={() => onWater([plant])}
      />
    </Card>
  );
});
