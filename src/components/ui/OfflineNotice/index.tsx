import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";

import { Notice } from "../Notice";

interface OfflineNoticeProps {
  /** Says what still works, or what needs a connection. */
  message?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineNotice({ message }: OfflineNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    !isOnline && (
      <Notice
        icon="cloud-offline-outline"
        message={message ?? t("common.offline")}
      />
    )
  );
}
