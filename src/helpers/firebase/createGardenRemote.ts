import {
  collection,
  doc,
  type DocumentReference,
  getCount,
  getDoc,
  serverTimestamp,
  type WriteBatch,
  writeBatch,
} from "firebase/firestore/lite";

import type { DocumentWrite } from "@/helpers/database/types";
import { BackendError } from "@/helpers/errors/BackendError";
import type { GardenRemote } from "@/helpers/sync/types";
import { getUserCollectionPath, getUserPath } from "@gharsa/domain";

import type { FirebaseClient } from "./createFirebaseClient";
import { fetchDocumentPage } from "./fetchDocumentPage";
import { getDocumentPath } from "./paths";
import { sendRequest } from "./sendRequest";

function addWrite(
  batch: WriteBatch,
  reference: DocumentReference,
  write: DocumentWrite
): void {
  const fields = { ...write.fields, updatedAt: serverTimestamp() };
  if (write.collection === "profile") {
    // No phone knows whether another has already created the profile.
    batch.set(reference, fields, { mergeFields: Object.keys(fields) });
  } else if (write.kind === "create") {
    batch.set(reference, { ...fields, createdAt: serverTimestamp() });
  } else if (write.kind === "update") {
    batch.update(reference, fields);
  } else {
    // A tombstone is valid whether or not the create has arrived, and makes
    // the rules deny a create that is still in flight.
    batch.set(reference, fields);
  }
}

export function createGardenRemote(
  { auth, firestore }: FirebaseClient,
  uid: string
): GardenRemote {
  function assertOwnerSignedIn(): void {
    if (auth.currentUser?.uid !== uid) {
      throw new BackendError({ code: "unauthenticated" });
    }
  }

  // The rules answer a missing token as they answer an invalid row. Checking
  // the user again afterwards keeps a sign-out from rejecting valid rows.
  function sendOwnerRequest<Result>(
    startRequest: () => Promise<Result>
  ): Promise<Result> {
    return sendRequest(async () => {
      await auth.authStateReady();
      assertOwnerSignedIn();
      return startRequest().finally(assertOwnerSignedIn);
    });
  }

  return {
    commitWrites: (writes) =>
      sendOwnerRequest(() => {
        const batch = writeBatch(firestore);
        for (const write of writes) {
          addWrite(batch, doc(firestore, getDocumentPath(uid, write)), write);
        }
        return batch.commit();
      }),
    fetchProfile: () =>
      sendOwnerRequest(async () => {
        const snapshot = await getDoc(doc(firestore, getUserPath(uid)));
        return snapshot.data() ?? null;
      }),
    fetchPage: (collectionName, cursor, pageSize) =>
      sendOwnerRequest(() => {
        const path = getUserCollectionPath(uid, collectionName);
        return fetchDocumentPage(firestore, path, cursor, pageSize);
      }),
    countDocuments: (collectionName) =>
      sendOwnerRequest(async () => {
        const path = getUserCollectionPath(uid, collectionName);
        const snapshot = await getCount(collection(firestore, path));
        return snapshot.data().count;
      }),
  };
}
