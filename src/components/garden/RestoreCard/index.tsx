import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Card, ProgressBar } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSyncStatus } from "@/store/sync/syncSlice";

/** The progress of the first download of a garden to this phone. */
export function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const { restoredRowCount, totalRowCount } = useAppSelector(selectSyncStatus);
  if (!totalRowCount) return null;

  return (
    <Card accessible>
      <AppText variant="subheading">{t("garden.restore.title")}</AppText>
      <ProgressBar fraction={Math.min(1, restoredRowCount / totalRowCount)} />
      <AppText variant="caption" color="textSecondary">
        {t("garden.restore.progress", {
          restored: restoredRowCount,
          total: totalRowCount,
        })}
      </AppText>
    </Card>
  );
}
