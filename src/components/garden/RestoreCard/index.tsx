import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, ProgressBar, Rayhan } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSyncStatus } from "@/store/sync/syncSlice";

import { styles } from "./styles";

/** The progress of the first download of a garden to this phone. */
export function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const { hasRestored, restoredRowCount, totalRowCount } =
    useAppSelector(selectSyncStatus);
  if (hasRestored || !totalRowCount) return null;

  return (
    <Card accessible style={styles.card}>
      <Rayhan pose="thinking" size={64} />
      <View style={styles.details}>
        <AppText variant="subheading">{t("garden.restore.title")}</AppText>
        <ProgressBar fraction={Math.min(1, restoredRowCount / totalRowCount)} />
        <AppText variant="caption" color="textSecondary">
          {t("garden.restore.progress", {
            restored: restoredRowCount,
            total: totalRowCount,
          })}
        </AppText>
      </View>
    </Card>
  );
}
