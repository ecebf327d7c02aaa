import type { DocumentSnapshot } from "firebase-admin/firestore";

import { cleanText, type PublicProfile } from "@gharsa/domain";

const IDENTITY_FIELDS = ["displayName", "avatarUrl"] as const;

/** The only fields of `users/{uid}` that other users may see. */
export function getPublicIdentity(
  user: DocumentSnapshot
): Pick<PublicProfile, (typeof IDENTITY_FIELDS)[number]> {
  return {
    // The rules check only the length of the name.
    displayName: cleanText(user.get("displayName") ?? ""),
    avatarUrl: user.get("avatarUrl") ?? null,
  };
}

export function hasIdentityChanged(
  before: DocumentSnapshot,
  after: DocumentSnapshot
): boolean {
  return IDENTITY_FIELDS.some(
    (field) => before.get(field) !== after.get(field)
  );
}
