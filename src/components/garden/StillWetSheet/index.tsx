import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, BottomSheet, Card, ListRow } from "@/components/ui";
import { formatLongDate } from "@/helpers/calendar/formatDate";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { usePlantActions } from "@/hooks/garden/usePlantActions";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { addDays } from "@gharsa/domain";

const POSTPONEMENT_DAY_COUNTS = [1, 2, 3];

interface StillWetSheetProps {
  plant: GardenPlant;
  onClose: () => void;
}

export function StillWetSheet({
  plant,
  onClose,
}: StillWetSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = getPlantName(plant, useLanguage());
  const today = useAppSelector(selectToday);
  const { postponeWatering } = usePlantActions(plant);

  return (
    <BottomSheet title={t("watering.stillWet.title")} onClose={onClose}>
      <AppText color="textSecondary">
        {t("watering.stillWet.message", { name })}
      </AppText>
      <Card isList>
        {POSTPONEMENT_DAY_COUNTS.map((count) => (
          <ListRow
            key={count}
            icon="time-outline"
            tone="water"
            title={t("watering.stillWet.option", { count })}
            subtitle={formatLongDate(t, addDays(today, count), today)}
            trailing={null}
            onPress={() => {
              onClose();
              void postponeWatering(count);
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
