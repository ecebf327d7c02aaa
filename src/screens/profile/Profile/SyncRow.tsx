import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type IconName, ListRow, type Tone } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectPendingCount,
  selectRejectedCount,
} from "@/store/sync/syncSlice";

export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);

  function getStatusProps(): { icon: IconName; tone?: Tone; subtitle: string } {
    if (rejectedCount > 0) {
      const subtitle = t("profile.sync.rejectedCount", {
        count: rejectedCount,
      });
      return { icon: "alert-circle-outline", tone: "error", subtitle };
    }
    if (pendingCount > 0) {
      const subtitle = t("profile.sync.pendingCount", { count: pendingCount });
      return { icon: "cloud-upload-outline", tone: "warning", subtitle };
    }
    return {
      icon: "cloud-done-outline",
      subtitle: t("profile.sync.syncedTitle"),
    };
  }

  return (
    <ListRow
      title={t("profile.sync.title")}
      onPress={() => navigation.navigate("SyncStatus")}
      {...getStatusProps()}
    />
  );
}
