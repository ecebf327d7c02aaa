import type { Transaction } from "firebase-admin/firestore";

import {
  applyResolution,
  COLLECTION_PATHS,
  type CommunityRequest,
  getSuspensionPath,
  getUserPath,
  type ModerationCase,
  type ReportResolution,
  type Suspension,
} from "@gharsa/domain";

import { isAccountDeleted } from "../account/deletionMarker";
import { createCallableError } from "../callables/createCallableError";

import { closeOpenReports, getTargetPath } from "./moderationCases";
import type { RequestContext } from "./types";

interface ActionRecord {
  action: ReportResolution | "suspend" | "liftSuspension";
  /** The user whose content or account the action affects. */
  userId: string;
  caseId: string | null;
}

/** Applies an action once per `actionId`, and records who made it. */
function runAuditedAction(
  actionId: string,
  { firestore, uid, now }: RequestContext,
  applyAction: (transaction: Transaction) => Promise<ActionRecord>
): Promise<void> {
  const actionRef = firestore
    .collection(COLLECTION_PATHS.moderationActions)
    .doc(actionId);

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(actionRef)).exists) {
      return;
    }
    const record = await applyAction(transaction);
    transaction.create(actionRef, {
      ...record,
      moderatorId: uid,
      createdAt: now,
    });
  });
}

function authorizeResolution(
  { target, userId }: ModerationCase,
  resolution: ReportResolution,
  moderatorId: string
): void {
  const isAnswer = target.type === "assistantAnswer";
  if (isAnswer && resolution !== "dismiss") {
    throw createCallableError(
      { code: "invalidInput", field: "resolution" },
      'The only resolution for an assistantAnswer is "dismiss".'
    );
  }
  // The `userId` of an answer is its reporter, not its author.
  if (!isAnswer && userId === moderatorId) {
    throw createCallableError(
      { code: "forbidden" },
      `The caller is the author of the reported ${target.type}.`
    );
  }
}

export function resolveReports(
  { actionId, caseId, resolution }: CommunityRequest<"resolveReports">,
  context: RequestContext
): Promise<void> {
  const { firestore, uid } = context;
  const caseRef = firestore
    .collection(COLLECTION_PATHS.moderationCases)
    .doc(caseId);

  return runAuditedAction(actionId, context, async (transaction) => {
    const snapshot = await transaction.get(caseRef);
    if (!snapshot.exists) {
      throw createCallableError(
        { code: "contentUnavailable" },
        `caseId ${caseId} names no case.`
      );
    }
    const moderationCase = snapshot.data() as ModerationCase;
    const { target, userId } = moderationCase;
    authorizeResolution(moderationCase, resolution, uid);

    const { hidden, status } = applyResolution(moderationCase, resolution);
    await closeOpenReports(transaction, caseRef, status);
    if (status !== moderationCase.status) {
      transaction.update(caseRef, { hidden, status, moderatorId: uid });
    }
    if (hidden !== moderationCase.hidden) {
      transaction.update(firestore.doc(getTargetPath(target, userId)), {
        hidden,
      });
    }
    return { action: resolution, userId, caseId };
  });
}

export function setSuspension(
  { actionId, userId, isSuspended }: CommunityRequest<"setSuspension">,
  context: RequestContext
): Promise<void> {
  const { firestore, uid, now } = context;
  const suspensionRef = firestore.doc(getSuspensionPath(userId));

  return runAuditedAction(actionId, context, async (transaction) => {
    if (userId === uid) {
      throw createCallableError({ code: "forbidden" }, "userId is the caller.");
    }
    if (!isSuspended) {
      transaction.delete(suspensionRef);
      return { action: "liftSuspension", userId, caseId: null };
    }
    const user = await transaction.get(firestore.doc(getUserPath(userId)));
    if (
      !user.exists ||
      (await isAccountDeleted({ firestore, uid: userId }, transaction))
    ) {
      throw createCallableError(
        { code: "contentUnavailable" },
        `userId ${userId} names no user.`
      );
    }
    transaction.set(suspensionRef, {
      userId,
      createdAt: now,
    } satisfies Omit<Suspension, "id">);
    return { action: "suspend", userId, caseId: null };
  });
}
