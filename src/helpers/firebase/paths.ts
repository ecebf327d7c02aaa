import type { DocumentKey } from "@/helpers/database/types";
import { getUserCollectionPath, getUserPath } from "@gharsa/domain";

export function getDocumentPath(
  uid: string,
  { collection, id }: DocumentKey
): string {
  return collection === "profile"
    ? getUserPath(uid)
    : `${getUserCollectionPath(uid, collection)}/${id}`;
}
