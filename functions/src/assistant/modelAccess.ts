import { type ModelStatus, PHOTO_REFUSAL_CODES } from "@gharsa/domain";

import { enforceLiveAccount } from "../account/deletionMarker";
import { createCallableError } from "../callables/createCallableError";

import { getStateRef } from "./documentRefs";
import type { AssistantModel } from "./model/types";
import type { AssistantContext } from "./types";

type ModelAccess =
  | { status: "granted"; model: AssistantModel }
  | { status: Exclude<ModelStatus, "granted"> };

/** The only source of the model, which it returns only with consent. */
export async function getModelAccess(
  context: AssistantContext
): Promise<ModelAccess> {
  const model = await context.getAssistantModel(context.uid);
  if (!model) {
    return { status: "unavailable" };
  }
  const consent = await getStateRef(context, "assistantConsent").get();
  if (!consent.exists) {
    return { status: "undetermined" };
  }
  return consent.get("isGranted")
    ? { status: "granted", model }
    : { status: "denied" };
}

export async function requireModel(
  context: AssistantContext
): Promise<AssistantModel> {
  const access = await getModelAccess(context);
  if (access.status !== "granted") {
    throw createCallableError(
      { code: PHOTO_REFUSAL_CODES[access.status] },
      `A photo needs the model status "granted"; it is "${access.status}".`
    );
  }
  return access.model;
}

export function saveConsent(
  context: AssistantContext,
  isGranted: boolean
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    await enforceLiveAccount(context, transaction);
    transaction.set(getStateRef(context, "assistantConsent"), {
      isGranted,
      decidedAt: context.now,
    });
  });
}
