import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Card, Tag } from "@/components/ui";
import { formatDatePhrase } from "@/helpers/calendar/formatDate";
import { formatWateringReason } from "@/helpers/garden/formatSchedule";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useWaterPlants } from "@/hooks/garden/useWaterPlants";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { getDayDifference, getLaterDate } from "@gharsa/domain";

import { StillWetSheet } from "../StillWetSheet";

import { FactorChain } from "./FactorChain";
import { useStyles } from "./styles";

export function WateringCard({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const waterPlants = useWaterPlants();
  const today = useAppSelector(selectToday);
  const [isStillWetOpen, setIsStillWetOpen] = useState(false);
  const { schedule } = plant;
  const daysLeft = getDayDifference(today, schedule.dueDate);
  const isDue = daysLeft <= 0;

  return (
    <Card>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {t("watering.due", {
              when: formatDatePhrase(
                t,
                getLaterDate(schedule.dueDate, today),
                today
              ),
            })}
          </AppText>
          <View>
            {daysLeft < 0 && (
              <Tag
                tone="error"
                label={t("watering.overdue", { count: -daysLeft })}
              />
            )}
            {daysLeft > 1 && (
              <Tag
                tone="water"
                label={t("watering.inDays", { count: daysLeft })}
              />
            )}
          </View>
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {formatWateringReason(t, schedule, today)}
        </AppText>
      </View>
      <View style={styles.actions}>
        {isDue && (
          <Button
            variant="neutral"
            size="compact"
            icon="time-outline"
            label={t("watering.stillWet.action")}
            onPress={() => setIsStillWetOpen(true)}
            style={styles.action}
          />
        )}
        <Button
          variant={isDue ? "water" : "waterSecondary"}
          size="compact"
          icon="water"
          label={t("watering.waterNow")}
          onPress={() => waterPlants([plant])}
          style={styles.action}
        />
      </View>
      <FactorChain reason={schedule.reason} />
      {isStillWetOpen && (
        <StillWetSheet plant={plant} onClose={() => setIsStillWetOpen(false)} />
      )}
    </Card>
  );
}
