import {
  doc,
  type Firestore,
  getCount,
  getDoc,
  getDocs,
  type Query,
} from "firebase/firestore/lite";

import type * as z from "@gharsa/libraries/zod";

import { sendRequest } from "./sendRequest";

/** `schema` receives each document's fields and its `id`. */
export async function readDocuments<Entity>(
  documentQuery: Query,
  schema: z.ZodType<Entity>
): Promise<Entity[]> {
  const { docs } = await sendRequest(() => getDocs(documentQuery));
  return docs.map((snapshot) =>
    schema.parse({ ...snapshot.data(), id: snapshot.id })
  );
}

/** Null if the document does not exist. */
export async function readDocument<Entity>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<Entity>
): Promise<Entity | null> {
  const snapshot = await sendRequest(() => getDoc(doc(firestore, path)));
  return snapshot.exists()
    ? schema.parse({ ...snapshot.data(), id: snapshot.id })
    : null;
}

export async function readDocumentCount(documentQuery: Query): Promise<number> {
  const snapshot = await sendRequest(() => getCount(documentQuery));
  return snapshot.data().count;
}
