import * as logger from "firebase-functions/logger";

import { type AssistantReply, detectLanguage } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import { answerFromRetrieval } from "./answerFromRetrieval";
import type { ModelAnswer, ModelQuestion } from "./model/types";
import { getModelAccess } from "./modelAccess";
import { buildReply, REPLY_TEXTS } from "./replies";
import type { AssistantContext, MessageRequest } from "./types";

/** Null if there is no model, the user has declined it, or it fails. */
async function requestModelAnswer(
  context: AssistantContext,
  question: ModelQuestion
): Promise<ModelAnswer | null> {
  const access = await getModelAccess(context);
  if (access.status === "undetermined") {
    throw createCallableError(
      { code: "assistantConsentRequired" },
      "Call setAssistantConsent, then send the message again."
    );
  }
  if (access.status !== "granted") {
    return null;
  }
  try {
    return await access.model.answerQuestion(question);
  } catch (error) {
    logger.error("The model failed on a question", { error: String(error) });
    return null;
  }
}

/** Answers from retrieval, and asks the model only what that cannot answer. */
export async function createAskReply(
  context: AssistantContext,
  request: MessageRequest
): Promise<AssistantReply> {
  const question = request.text;
  const { reply, passages } = await answerFromRetrieval(context, request);
  const { language, links, subject } = reply;
  const modelAnswer =
    reply.responseType === "unknown"
      ? await requestModelAnswer(context, { question, language, passages })
      : null;

  if (modelAnswer?.responseType === "offTopic") {
    const text = REPLY_TEXTS[language].offTopic;
    return buildReply({ ...modelAnswer, source: "builtIn", language, text });
  }
  if (
    modelAnswer?.responseType === "answer" &&
    detectLanguage(modelAnswer.text) === language
  ) {
    return buildReply({
      ...modelAnswer,
      source: "model",
      language,
      links,
      subject,
    });
  }
  return reply;
}
