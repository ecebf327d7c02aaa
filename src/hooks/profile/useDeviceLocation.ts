import { useState } from "react";

import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { LocationResult } from "@/services/types";
import { saveDeviceLocation } from "@/store/profile/locationThunks";

export interface DeviceLocation {
  /** Reads the phone's position and saves it in the profile. */
  requestLocation: () => Promise<void>;
  isLocating: boolean;
  /** The outcome of the last request. */
  status: LocationResult["status"] | null;
  errorMessage: string | undefined;
}

export function useDeviceLocation(): DeviceLocation {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<DeviceLocation["status"]>(null);
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () =>
    setStatus(await dispatch(saveDeviceLocation()))
  );

  return {
    requestLocation: runAction,
    isLocating: isRunning,
    status,
    errorMessage,
  };
}
