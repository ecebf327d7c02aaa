import { FieldValue } from "firebase-admin/firestore";

import { getUserPath, type UserProfile, UTC_DAY_MS } from "@gharsa/domain";

import { CAIRO_LOCATION } from "../fakes/locations";
import type { TestLogin } from "../testLogins";

import type { AdminClient } from "./connectAdmin";

/** The seed's dates follow the computer's zone, as the browser preview does. */
export const SEED_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export async function seedAccount(
  { auth, firestore }: AdminClient,
  {
    uid,
    email,
    displayName,
    role,
    accountAgeDays = 0,
  }: Omit<TestLogin, "label">,
  profileFields: Partial<UserProfile> = {}
): Promise<void> {
  const creationTime = new Date(
    Date.now() - accountAgeDays * UTC_DAY_MS
  ).toUTCString();
  await auth.importUsers([
    { uid, email, emailVerified: true, metadata: { creationTime } },
  ]);
  if (role) await auth.setCustomUserClaims(uid, { role });

  const profile: UserProfile = {
    displayName,
    avatarUrl: null,
    language: "en",
    timeZone: SEED_TIME_ZONE,
    location: CAIRO_LOCATION,
    climate: null,
    ...profileFields,
  };
  await firestore
    .doc(getUserPath(uid))
    .set({ ...profile, updatedAt: FieldValue.serverTimestamp() });
}
