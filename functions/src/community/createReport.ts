import type { DocumentSnapshot } from "firebase-admin/firestore";

import {
  applyReport,
  type CommunityRequest,
  type ModerationCase,
} from "@gharsa/domain";

import { enforceLiveAccount } from "../account/deletionMarker";
import { createCallableError } from "../callables/createCallableError";

import { getCaseRef, getReportRef, getTargetPath } from "./moderationCases";
import type { RequestContext } from "./types";

function copyContent(
  content: DocumentSnapshot
): Pick<ModerationCase, "text" | "questionText"> {
  return {
    text: content.get("caption") ?? content.get("text") ?? "",
    questionText: content.get("questionText") ?? null,
  };
}

export function createReport(
  { target, reason }: CommunityRequest<"createReport">,
  context: RequestContext
): Promise<void> {
  const { firestore, uid, now } = context;
  const isAnswer = target.type === "assistantAnswer";
  const targetRef = firestore.doc(getTargetPath(target, uid));
  const caseRef = getCaseRef(targetRef);
  const reportRef = getReportRef(caseRef, uid);

  return firestore.runTransaction(async (transaction) => {
    const [content, previousCase, previousReport] = await Promise.all([
      transaction.get(targetRef),
      transaction.get(caseRef),
      transaction.get(reportRef),
      enforceLiveAccount(context, transaction),
    ]);
    if (!content.exists) {
      throw createCallableError(
        { code: "contentUnavailable" },
        `target names no ${target.type}.`
      );
    }
    if (!isAnswer && content.get("userId") === uid) {
      throw createCallableError(
        { code: "reportOwnContent" },
        "The caller is the author of target."
      );
    }
    if (previousReport.exists || content.get("hidden")) {
      return;
    }

    const caseState = applyReport(
      previousCase.data() as ModerationCase | undefined,
      reason,
      now
    );
    transaction.create(reportRef, {
      caseId: caseRef.id,
      target,
      reporterId: uid,
      reason,
      status: "open",
      createdAt: now,
    });
    transaction.set(caseRef, {
      ...caseState,
      ...copyContent(content),
      target,
      userId: isAnswer ? uid : content.get("userId"),
      photos: target.type === "post" ? content.get("photos") : [],
      moderatorId: null,
    } satisfies Omit<ModerationCase, "id">);
    if (caseState.hidden) {
      transaction.update(targetRef, { hidden: true });
    }
  });
}
