import {
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from "firebase-admin/firestore";

import {
  addDays,
  getInstant,
  getLocalDate,
  HOUR_MS,
  MAX_MESSAGES_PER_DAY,
  type MessageQuota,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { enforceLiveAccount } from "../community/membership";

import { getMessageRef, getStateRef } from "./documentRefs";
import type { AssistantContext } from "./types";

/** Parallel messages contend for one document; the default is 5 attempts. */
const RESERVATION_OPTIONS = { maxAttempts: 10 };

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
  const resetAt = getInstant({ date, hour: 0, minute: 0, timeZone });
  return { messageIds: [], resetAt };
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
    await enforceLiveAccount(transaction, context);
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
  }, RESERVATION_OPTIONS);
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
    await enforceLiveAccount(transaction, context);
    const message = await transaction.get(getMessageRef(context, messageId));
    if (!message.exists) {
      transaction.update(getStateRef(context, "assistantQuota"), {
        messageIds: FieldValue.arrayRemove(messageId),
      });
    }
  });
}
