import { z } from "zod";

import { confidenceSchema } from "@gharsa/domain";

import {
  buildPhotoPrompt,
  buildQuestionPrompt,
  type ChatMessage,
} from "./prompts";
import type { AssistantModel } from "./types";

/** Leaves time for a cold start and a fallback within the app's 30 s. */
const MODEL_TIMEOUT_MS = 22_000;
const MAX_OUTPUT_TOKENS = 1024;

const completionSchema = z.object({
  choices: z.tuple([
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string() }),
    }),
  ]),
});

const answerSchema = z.object({
  responseType: z.enum(["answer", "unknown", "offTopic"]),
  text: z.string().trim(),
});

const matchesSchema = z.object({
  matches: z.array(z.object({ id: z.string(), confidence: confidenceSchema })),
});

interface ModelSettings {
  /** The full address of the `/v1/chat/completions` endpoint. */
  url: string;
  modelName: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** Unlike `JSON.parse`, keeps `text` out of the error, which is logged. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Error("The model server's reply is not valid JSON.");
  }
}

export function createHttpAssistantModel({
  url,
  modelName,
  apiKey,
  timeoutMs = MODEL_TIMEOUT_MS,
}: ModelSettings): AssistantModel {
  async function requestCompletion<Reply>(
    messages: ChatMessage[],
    replySchema: z.ZodType<Reply>
  ): Promise<Reply> {
    const response = await fetch(url, {
      method: "POST",
      signal: AbortSignal.timeout(timeoutMs),
      headers: {
        "Content-Type": "application/json",
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model: modelName,
        messages,
        temperature: 0,
        max_tokens: MAX_OUTPUT_TOKENS,
        response_format: {
          type: "json_schema",
          json_schema: {
            name: "reply",
            strict: true,
            schema: z.toJSONSchema(replySchema),
          },
        },
      }),
    });
    if (!response.ok) {
      throw new Error(`The model server answered ${response.status}.`);
    }

    const [choice] = completionSchema.parse(
      parseJson(await response.text())
    ).choices;
    if (choice.finish_reason === "length") {
      throw new Error("The model's reply was truncated at its token limit.");
    }
    return replySchema.parse(parseJson(choice.message.content));
  }

  return {
    answerQuestion: (question) =>
      requestCompletion(buildQuestionPrompt(question), answerSchema),

    async identifyPlant(query) {
      const prompt = buildPhotoPrompt("identify", query);
      return (await requestCompletion(prompt, matchesSchema)).matches;
    },

    async diagnosePlant(query) {
      const prompt = buildPhotoPrompt("diagnose", query);
      return (await requestCompletion(prompt, matchesSchema)).matches;
    },
  };
}
