import type { DocumentReference } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";

import { getUserPath, isTombstone } from "@gharsa/domain";

import { refreshScoreIdentity } from "../achievements/refreshScoreIdentity";
import { scoreCareLogWrite } from "../achievements/scoreCareLogs";
import type { FunctionDependencies } from "../dependencies";
import { hasIdentityChanged } from "../profile/publicIdentity";
import { TRIGGER_OPTIONS } from "../runtimeOptions";

import { cascadeDeletion } from "./cascade";
import { updateMediaReference } from "./updateMediaReference";

/**
 * A tombstone cascades to its children. A live child checks its parent, because
 * an offline phone can push it after that cascade has run.
 */
export function createGardenTriggers(
  dependencies: FunctionDependencies
): Record<string, unknown> {
  const getUserRef = (uid: string): DocumentReference =>
    dependencies.firestore.doc(getUserPath(uid));

  return {
    onProfileWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}" },
      async ({ data, params }) => {
        if (!data) {
          return;
        }
        await updateMediaReference(data, "avatarUrl", params.uid);
        if (hasIdentityChanged(data.before, data.after)) {
          await refreshScoreIdentity(
            getUserRef(params.uid),
            dependencies.getCurrentTime()
          );
        }
      }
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

    onCareLogWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}/careLogs/{id}" },
      async ({ data, params }) => {
        if (!data) {
          return;
        }
        await scoreCareLogWrite(dependencies, params.uid, data);
        const plantId = data.after.get("userPlantId");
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
