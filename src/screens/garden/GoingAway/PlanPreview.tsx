import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, StatusView } from "@/components/ui";
import type { AbsencePlanDay } from "@/helpers/garden/absencePlan";

import { PlanDayCard } from "./PlanDayCard";
import { useStyles } from "./styles";

interface PlanPreviewProps {
  days: AbsencePlanDay[];
}

export function PlanPreview({ days }: PlanPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  if (days.length === 0) {
    return (
      <StatusView
        size="compact"
        pose="happy"
        title={t("garden.away.emptyTitle")}
        message={t("garden.away.emptyMessage")}
      />
    );
  }

  return (
    <View style={styles.plan}>
      <AppText role="heading" variant="subheading">
        {t("garden.away.wateringDays")}
      </AppText>
      {days.map((day) => (
        <PlanDayCard key={day.date} day={day} />
      ))}
    </View>
  );
}
