import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui";
import type { RowSyncState } from "@/helpers/database";
import type { ColorToken } from "@/theme";

const SYNC_STATE_ICONS: Record<
  RowSyncState,
  { name: IconName; color: ColorToken }
> = {
  synced: { name: "checkmark-done", color: "outline" },
  pending: { name: "cloud-upload-outline", color: "warning" },
  rejected: { name: "alert-circle", color: "error" },
};

interface SyncMarkerProps {
  syncState: RowSyncState;
  /** By default a synced row has no marker. */
  showsSynced?: boolean;
}

export function SyncMarker({
  syncState,
  showsSynced = false,
}: SyncMarkerProps): ReactNode {
  const { t } = useTranslation();
  if (syncState === "synced" && !showsSynced) return null;

  return (
    <View accessible role="img" aria-label={t(`common.syncState.${syncState}`)}>
      <Icon size={16} {...SYNC_STATE_ICONS[syncState]} />
    </View>
  );
}
