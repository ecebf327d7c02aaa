import { doc, getDoc } from "firebase/firestore/lite";

import { getDeletionMarkerPath } from "@gharsa/domain";

import type { FirebaseClient } from "./createFirebaseClient";
import { sendRequest } from "./sendRequest";

export interface AccountRemote {
  hasDeletionMarker(uid: string): Promise<boolean>;
}

export function createAccountRemote({
  firestore,
}: FirebaseClient): AccountRemote {
  return {
    async hasDeletionMarker(uid) {
      const markerRef = doc(firestore, getDeletionMarkerPath(uid));
      return (await sendRequest(() => getDoc(markerRef))).exists();
    },
  };
}
