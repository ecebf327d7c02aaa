import {
  type CollectionReference,
  FieldValue,
  type Transaction,
} from "firebase-admin/firestore";

/** Phones and the assistant find changed documents by `updatedAt`. */
export function setContent(
  transaction: Transaction,
  collection: CollectionReference,
  { id, ...fields }: { id: string }
): void {
  transaction.set(collection.doc(id), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
