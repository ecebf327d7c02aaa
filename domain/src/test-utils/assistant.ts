import { randomUUID } from "node:crypto";

import type { AssistantMessage } from "../assistant/messageSchemas";

export function buildAssistantMessage(
  fields: Partial<AssistantMessage> = {}
): AssistantMessage {
  return {
    id: randomUUID(),
    mode: "ask",
    questionText: null,
    photoUrl: null,
    symptoms: null,
    catalogPlantId: null,
    createdAt: Date.parse("2027-05-16T06:00Z"),
    responseType: "answer",
    source: "builtIn",
    language: "en",
    text: "Every 3 days.",
    links: [],
    relatedQuestions: [],
    subject: { plantIds: [], intent: null, problemId: null },
    matches: [],
    diagnoses: [],
    ...fields,
  };
}
