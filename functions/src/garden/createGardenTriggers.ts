import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import {
  onDocumentCreated,
  onDocumentWritten,
} from "firebase-functions/firestore";

import { isTombstone } from "@gharsa/domain";

import { MAX_FUNCTION_INSTANCES } from "../runtimeOptions";

import { cascadeDeletion } from "./cascade";
import { updateMediaReference } from "./updateMediaReference";

const TRIGGER_OPTIONS = { maxInstances: MAX_FUNCTION_INSTANCES, retry: true };

/**
 * A tombstone cascades to its children. A live child checks its parent, because
 * an offline phone can push it after that cascade has run.
 */
export function createGardenTriggers(
  firestore: Firestore
): Record<string, unknown> {
  const getUserRef = (uid: string): DocumentReference =>
    firestore.doc(`users/${uid}`);

  return {
    onProfileWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}" },
      ({ data, params }) =>
        data && updateMediaReference(data, "avatarUrl", params.uid)
    ),

    onSpaceWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}/spaces/{id}" },
      async ({ data, params }) => {
        if (isTombstone(data?.after.data())) {
          await cascadeDeletion(getUserRef(params.uid), "spaces", params.id);
        }
      }
    ),

    onUserPlantWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}/plants/{id}" },
      async ({ data, params }) => {
        const spaceId = data?.after.get("spaceId");
        if (isTombstone(data?.after.data())) {
          await cascadeDeletion(getUserRef(params.uid), "plants", params.id);
        } else if (spaceId && spaceId !== data?.before.get("spaceId")) {
          await cascadeDeletion(getUserRef(params.uid), "spaces", spaceId);
        }
      }
    ),

    onCareLogCreated: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: "users/{uid}/careLogs/{id}" },
      async ({ data, params }) => {
        const plantId = data?.get("userPlantId");
        if (plantId) {
          await cascadeDeletion(getUserRef(params.uid), "plants", plantId);
        }
      }
    ),

    onGrowthEntryWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}/growthEntries/{id}" },
      async ({ data, params }) => {
        if (!data) {
          return;
        }
        await updateMediaReference(data, "photoUrl", params.uid);
        const plantId = data.after.get("userPlantId");
        if (plantId) {
          await cascadeDeletion(getUserRef(params.uid), "plants", plantId);
        }
      }
    ),
  };
}
