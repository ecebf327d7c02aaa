import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { DeviceLocation } from "@/hooks/profile/useDeviceLocation";

import { PermissionNotice } from "../PermissionNotice";

interface DeviceLocationNoticeProps {
  deviceLocation: DeviceLocation;
}

/** Says why the last request for the phone's location failed, if it did. */
export function DeviceLocationNotice({
  deviceLocation: { status, errorMessage },
}: DeviceLocationNoticeProps): ReactNode {
  const { t } = useTranslation();

  if (errorMessage) return <Notice tone="error" message={errorMessage} />;
  if (status === null || status === "found") return null;
  return (
    <PermissionNotice
      icon="location-outline"
      message={t(`profile.location.failures.${status}`)}
    />
  );
}
