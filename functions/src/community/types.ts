import type { Firestore } from "firebase-admin/firestore";

export interface RequestContext {
  firestore: Firestore;
  /** The caller. */
  uid: string;
  now: number;
}
