import { z } from "zod";

import { calendarDateSchema } from "@gharsa/domain";

import { readSetting, writeSetting } from "./storage";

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
  return readSetting(`settings/${uid}`, userSettingsSchema);
}

export function writeUserSettings(
  uid: string,
  settings: UserSettings
): Promise<void> {
  return writeSetting(`settings/${uid}`, settings);
}
