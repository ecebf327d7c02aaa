import { useSyncExternalStore } from "react";

import { readSetting, writeSetting } from "@/helpers/settings/storage";
import { createObservableValue } from "@/helpers/state/createObservableValue";
import * as z from "@gharsa/libraries/zod";

const STORAGE_KEY = "devSwitches";

const switchesSchema = z
  .object({
    isOffline: z.boolean().default(false),
    isLocationDenied: z.boolean().default(false),
    areNotificationsDenied: z.boolean().default(false),
    isCameraDenied: z.boolean().default(false),
    isGalleryDenied: z.boolean().default(false),
    isMediaInMemory: z.boolean().default(false),
  })
  .prefault({});
export type DevSwitches = z.infer<typeof switchesSchema>;

export const devSwitches = createObservableValue(
  switchesSchema.parse(undefined)
);

/** The switches are saved, so that an offline cold start can be tried. */
export async function restoreDevSwitches(): Promise<void> {
  devSwitches.setValue(await readSetting(STORAGE_KEY, switchesSchema));
}

export function setDevSwitch(name: keyof DevSwitches, value: boolean): void {
  devSwitches.setValue({ ...devSwitches.getValue(), [name]: value });
  void writeSetting(STORAGE_KEY, devSwitches.getValue());
}

export function useDevSwitches(): DevSwitches {
  return useSyncExternalStore(devSwitches.subscribe, devSwitches.getValue);
}
