import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, ChipRow, Tag } from "@/components/ui";
import { formatDate } from "@/helpers/calendar/formatDate";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { type CalendarDate, getDayDifference } from "@gharsa/domain";

/** Beyond this, the planting date is easier to read than a count of days. */
const MAX_COUNTED_AGE_DAYS = 120;

function formatAge(
  t: TFunction,
  plantedAt: CalendarDate,
  today: CalendarDate
): string {
  const ageDays = getDayDifference(plantedAt, today);
  if (ageDays <= 0) return t("plant.age.today");
  return ageDays <= MAX_COUNTED_AGE_DAYS
    ? t("plant.age.days", { count: ageDays })
    : t("plant.age.since", { date: formatDate(t, plantedAt, today) });
}

export function PlantHeading({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const { catalogPlant } = plant;

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {getPlantName(plant, language)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${catalogPlant.scientificName} · ${formatAge(t, plant.plantedAt, today)}`}</AppText>
      </View>
      <ChipRow>
        <Tag size="large" icon="home-outline" label={plant.space.name} />
        <Tag
          size="large"
          icon="sunny-outline"
          label={t(`plant.sun.${catalogPlant.sun}`)}
        />
        <Tag
          size="large"
          icon="cube-outline"
          label={t(`plant.containers.${plant.container}`)}
        />
      </ChipRow>
    </>
  );
}
