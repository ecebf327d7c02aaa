import type { Firestore } from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  type ContentSaveRequest,
  type DailyTip,
  dailyTipSchema,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { enforceNoEditConflict } from "../documents/enforceNoEditConflict";
import { parseDocument } from "../documents/parseDocument";

import { setContent } from "./setContent";

const storedTipSchema = dailyTipSchema.strip();

export async function saveDailyTip(
  firestore: Firestore,
  request: ContentSaveRequest<DailyTip>
): Promise<null> {
  const { content: tip } = request;
  const tips = firestore.collection(COLLECTION_PATHS.dailyTips);

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(tips.doc(tip.id));
    enforceNoEditConflict(parseDocument(snapshot, storedTipSchema), request);

    if (tip.date !== null) {
      const { docs } = await transaction.get(
        tips.where("date", "==", tip.date)
      );
      if (docs.some(({ id }) => id !== tip.id)) {
        throw createCallableError(
          { code: "tipDateTaken" },
          `Another tip has the date ${tip.date}.`
        );
      }
    }
    setContent(transaction, tips, tip);
  });
  return null;
}
