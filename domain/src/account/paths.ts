import { COLLECTION_PATHS } from "../firestorePaths";

/** The marker exists from the moment at which a deletion is accepted. */
export function getDeletionMarkerPath(uid: string): string {
  return `${COLLECTION_PATHS.deletedUsers}/${uid}`;
}
