import type { ReactNode } from "react";

import { Card, type IconName, SwitchRow } from "@/components/ui";
import { refreshNotificationPermission } from "@/store/device/deviceThunks";

import { type DevSwitches, setDevSwitch, useDevSwitches } from "./devSwitches";
import type { DevSectionProps } from "./types";

const SWITCH_ROWS: {
  name: keyof DevSwitches;
  title: string;
  icon: IconName;
}[] = [
  { name: "isOffline", title: "Offline", icon: "airplane-outline" },
  {
    name: "isLocationDenied",
    title: "Deny location",
    icon: "location-outline",
  },
  {
    name: "areNotificationsDenied",
    title: "Deny notifications",
    icon: "notifications-off-outline",
  },
  { name: "isCameraDenied", title: "Deny camera", icon: "camera-outline" },
  { name: "isGalleryDenied", title: "Deny photos", icon: "images-outline" },
  {
    name: "isMediaInMemory",
    title: "In-memory MediaStore",
    icon: "sparkles-outline",
  },
];

export function SwitchSection({ store }: DevSectionProps): ReactNode {
  const switches = useDevSwitches();

  return (
    <Card isList>
      {SWITCH_ROWS.map(({ name, ...rowProps }) => (
        <SwitchRow
          key={name}
          {...rowProps}
          value={switches[name]}
          onChange={(value) => {
            setDevSwitch(name, value);
            void store?.dispatch(refreshNotificationPermission());
          }}
        />
      ))}
    </Card>
  );
}
