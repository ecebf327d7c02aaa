import {
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from "firebase-admin/firestore";

import {
  addDays,
  getLocalDate,
  getStartOfDay,
  HOUR_MS,
  MAX_MESSAGES_PER_DAY,
  type MessageQuota,
} from "@gharsa/domain";

import { enforceLiveAccount } from "../account/deletionMarker";
import { createCallableError } from "../callables/createCallableError";
import { CONTENDED_TRANSACTION_OPTIONS } from "../runtimeOptions";

import { getMessageRef, getStateRef } from "./documentRefs";
import type { AssistantContext } from "./types";

/** The client names the time zone, and some zone reaches midnight every hour. */
const MIN_RESET_INTERVAL_MS = 20 * HOUR_MS;

interface QuotaWindow {
  messageIds: string[];
  /** Fixed when the window opens, so a time zone change cannot move it. */
  resetAt: number;
}

function parseWindow(snapshot: DocumentSnapshot): QuotaWindow {
  return { messageIds: [], resetAt: 0, ...snapshot.data() };
}

function createWindow(
  previousWindow: QuotaWindow,
  now: number,
  timeZone: string
): QuotaWindow {
  const earliestResetAt = Math.max(
    now,
    previousWindow.resetAt + MIN_RESET_INTERVAL_MS
  );
  const date = addDays(getLocalDate(earliestResetAt, timeZone), 1);
  return { messageIds: [], resetAt: getStartOfDay(date, timeZone) };
}

export async function readQuota(
  context: AssistantContext
): Promise<MessageQuota> {
  const { messageIds, resetAt } = parseWindow(
    await getStateRef(context, "assistantQuota").get()
  );
  return { usedCount: messageIds.length, resetAt };
}

/** Counts `messageId` once, or throws `assistantDailyLimit`. */
export function reserveQuota(
  context: AssistantContext,
  { messageId, timeZone }: { messageId: string; timeZone: string }
): Promise<void> {
  const { firestore, now } = context;
  const quotaRef = getStateRef(context, "assistantQuota");

  return firestore.runTransaction(async (transaction) => {
    await enforceLiveAccount(context, transaction);
    const storedWindow = parseWindow(await transaction.get(quotaRef));
    const { messageIds, resetAt } =
      now < storedWindow.resetAt
        ? storedWindow
        : createWindow(storedWindow, now, timeZone);

    if (messageIds.includes(messageId)) {
      return;
    }
    if (messageIds.length >= MAX_MESSAGES_PER_DAY) {
      throw createCallableError(
        { code: "assistantDailyLimit", resetAt },
        `The limit is ${MAX_MESSAGES_PER_DAY} messages until ${new Date(resetAt).toISOString()}.`
      );
    }
    transaction.set(quotaRef, {
      messageIds: [...messageIds, messageId],
      resetAt,
    } satisfies QuotaWindow);
  }, CONTENDED_TRANSACTION_OPTIONS);
}

/** Counts `messageId` again if a parallel attempt failed and refunded it. */
export function confirmQuota(
  transaction: Transaction,
  context: AssistantContext,
  messageId: string
): void {
  transaction.update(getStateRef(context, "assistantQuota"), {
    messageIds: FieldValue.arrayUnion(messageId),
  });
}

/** Does nothing if a parallel attempt has stored the message. */
export function refundQuota(
  context: AssistantContext,
  messageId: string
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    await enforceLiveAccount(context, transaction);
    const message = await transaction.get(getMessageRef(context, messageId));
    if (!message.exists) {
      transaction.update(getStateRef(context, "assistantQuota"), {
        messageIds: FieldValue.arrayRemove(messageId),
      });
    }
  });
}
