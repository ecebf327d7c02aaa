import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Card, ListRow } from "@/components/ui";

const SAMPLE_PLANT_COUNT = 3;

/** A picture of the morning notification. */
export function ReminderPreview(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card aria-hidden isList>
      <ListRow
        icon="water"
        tone="water"
        title={t("watering.reminder.title", { count: SAMPLE_PLANT_COUNT })}
        subtitle={t("auth.onboarding.reminders.previewPlants")}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t("auth.onboarding.reminders.previewTime")}
          </AppText>
        }
      />
    </Card>
  );
}
