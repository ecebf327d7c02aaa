import { COLLECTION_PATHS, getUserCollectionPath } from "../firestorePaths";

export function getAchievementStatePath(uid: string): string {
  return `${getUserCollectionPath(uid, "serverState")}/achievements`;
}

export function getChallengePath(challengeId: string): string {
  return `${COLLECTION_PATHS.challenges}/${challengeId}`;
}

export function getChallengeEntryPath(
  challengeId: string,
  uid: string
): string {
  return `${COLLECTION_PATHS.challengeEntries}/${challengeId}_${uid}`;
}
