import {
  type DocumentReference,
  FieldValue,
  type Query,
} from "firebase-admin/firestore";

import { createTombstone, isTombstone } from "@gharsa/domain";

const CASCADE_PAGE_SIZE = 200;

const RELATIONS = {
  spaces: { childCollections: ["plants"], parentIdField: "spaceId" },
  plants: {
    childCollections: ["careLogs", "growthEntries"],
    parentIdField: "userPlantId",
  },
};

type ParentCollection = keyof typeof RELATIONS;

/** A tombstone has no parent id, so each page leaves `childrenQuery`. */
async function tombstoneChildren(childrenQuery: Query): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    // In a transaction, so that a plant moved out meanwhile is not deleted.
    hasNextPage = await childrenQuery.firestore.runTransaction(
      async (transaction) => {
        const page = await transaction.get(
          childrenQuery.limit(CASCADE_PAGE_SIZE)
        );
        for (const child of page.docs) {
          transaction.set(child.ref, {
            ...createTombstone(
              child.ref.parent.id,
              child.data(),
              "parentDeleted"
            ),
            updatedAt: FieldValue.serverTimestamp(),
          });
        }
        return page.size === CASCADE_PAGE_SIZE;
      }
    );
  }
}

/**
 * Tombstones the children of the parent if it is a tombstone. Acts on the
 * current documents, so a repeated or reordered call is harmless. A missing
 * parent is not a deleted one: it may still be in a phone's outbox.
 */
export async function cascadeDeletion(
  userRef: DocumentReference,
  parentCollection: ParentCollection,
  parentId: string
): Promise<void> {
  const parent = await userRef.collection(parentCollection).doc(parentId).get();
  if (!isTombstone(parent.data())) {
    return;
  }
  const { childCollections, parentIdField } = RELATIONS[parentCollection];
  for (const childCollection of childCollections) {
    await tombstoneChildren(
      userRef.collection(childCollection).where(parentIdField, "==", parentId)
    );
  }
}
