import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow, StatusView } from "@/components/ui";
import type { AbsencePlanDay } from "@/helpers/garden/absencePlan";

interface PlanPreviewProps {
  days: AbsencePlanDay[];
}

export function PlanPreview({ days }: PlanPreviewProps): ReactNode {
  const { t } = useTranslation();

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
    <Card isList>
      {days.map(({ heading, lines }) => (
        <ListRow
          key={heading}
          icon="water"
          tone="water"
          title={heading}
          subtitle={lines.join("\n")}
        />
      ))}
    </Card>
  );
}
