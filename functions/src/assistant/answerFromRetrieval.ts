import type { AnswerSubject, AssistantReply } from "@gharsa/domain";

import { readMessage } from "./messageStorage";
import { buildReply } from "./replies";
import type { AssistantContext, MessageRequest } from "./types";

async function readPreviousSubject(
  context: AssistantContext,
  { catalogPlantId, previousMessageId }: MessageRequest
): Promise<AnswerSubject | undefined> {
  if (catalogPlantId) {
    return { plantIds: [catalogPlantId], intent: null, problemId: null };
  }
  return previousMessageId
    ? (await readMessage(context, previousMessageId))?.subject
    : undefined;
}

/** The built-in assistant's reply to the request's text. */
export async function answerFromRetrieval(
  context: AssistantContext,
  request: MessageRequest
): Promise<{ reply: AssistantReply; passages: string[] }> {
  const { builtInAssistant } = await context.loadContent();
  const { passages, ...answer } = builtInAssistant.answerQuestion({
    question: request.text,
    language: request.language,
    garden: request.garden ?? undefined,
    previousSubject: await readPreviousSubject(context, request),
  });
  return { reply: buildReply({ ...answer, source: "builtIn" }), passages };
}

/** The reply to the text sent with a photo or with symptoms. Null without text. */
export async function answerOptionalText(
  context: AssistantContext,
  request: MessageRequest
): Promise<AssistantReply | null> {
  return request.text
    ? (await answerFromRetrieval(context, request)).reply
    : null;
}

/** A child or pet ate a plant. This reply takes precedence in every mode. */
export function isEmergencyReply({ subject }: AssistantReply): boolean {
  return subject.intent === "emergency";
}
