import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice, OfflineNotice } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { selectRejectedCount } from "@/store/sync/syncSlice";

export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const rejectedCount = useAppSelector(selectRejectedCount);

  if (!isOnline) return <OfflineNotice message={t("garden.notices.offline")} />;

  return (
    rejectedCount > 0 && (
      <Notice
        tone="error"
        message={t("garden.notices.rejected", { count: rejectedCount })}
        action={{
          label: t("garden.notices.review"),
          onPress: () => navigation.navigate("SyncStatus"),
        }}
      />
    )
  );
}
