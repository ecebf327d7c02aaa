import type { DocumentKey, GardenCollection } from "@/helpers/database/types";

export function getProfilePath(uid: string): string {
  return `users/${uid}`;
}

export function getGardenCollectionPath(
  uid: string,
  collection: GardenCollection
): string {
  return `${getProfilePath(uid)}/${collection}`;
}

export function getDocumentPath(
  uid: string,
  { collection, id }: DocumentKey
): string {
  return collection === "profile"
    ? getProfilePath(uid)
    : `${getGardenCollectionPath(uid, collection)}/${id}`;
}
