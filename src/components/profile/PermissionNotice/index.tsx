import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type IconName, Notice } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface PermissionNoticeProps {
  icon: IconName;
  message: string;
}

/** Explains a missing permission, with a link to the phone's Settings. */
export function PermissionNotice({
  icon,
  message,
}: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  useAnnouncement(message);

  return (
    <Notice
      tone="warning"
      icon={icon}
      message={message}
      action={{
        label: t("common.openSettings"),
        onPress: openSettings,
      }}
    />
  );
}
