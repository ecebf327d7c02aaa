import AsyncStorage from "@react-native-async-storage/async-storage";

import { calendarDateSchema } from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";

import { readSetting, writeSetting } from "./storage";

const KEY_PREFIX = "settings/";

// Every field has a default, so settings saved by an earlier release load.
const userSettingsSchema = z
  .object({
    onboardingStep: z
      .enum(["name", "language", "location", "reminders", "done"])
      .default("name"),
    areRemindersEnabled: z.boolean().default(true),
    celebratedBadgeIds: z.array(z.string()).default([]),
    /** Keeps the day's tip the same when the weather or the garden changes. */
    pinnedTip: z
      .object({ date: calendarDateSchema, tipId: z.string() })
      .nullable()
      .default(null),
  })
  .prefault({});

/** One user's settings on this phone. They are not synced. */
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS = userSettingsSchema.parse(undefined);

export function readUserSettings(uid: string): Promise<UserSettings> {
  return readSetting(KEY_PREFIX + uid, userSettingsSchema);
}

export function writeUserSettings(
  uid: string,
  settings: UserSettings
): Promise<void> {
  return writeSetting(KEY_PREFIX + uid, settings);
}

/** The accounts that have used this phone, signed in or not. */
export async function listStoredUids(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}
