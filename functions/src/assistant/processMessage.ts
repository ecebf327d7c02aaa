import type {
  AssistantMessage,
  AssistantMode,
  MessageResponse,
} from "@gharsa/domain";

import { readQuota, refundQuota, reserveQuota } from "./messageQuota";
import { readMessage, saveMessage } from "./messageStorage";
import type { AssistantContext, MessageRequest, ReplyWithPhoto } from "./types";

interface MessageTask<Request> {
  mode: AssistantMode;
  request: Request;
  createReply(
    context: AssistantContext,
    request: Request
  ): Promise<ReplyWithPhoto>;
}

async function createMessage<Request extends MessageRequest>(
  context: AssistantContext,
  { mode, request, createReply }: MessageTask<Request>
): Promise<AssistantMessage> {
  await reserveQuota(context, request);
  try {
    const { photo, ...reply } = await createReply(context, request);
    const message = {
      ...reply,
      id: request.messageId,
      mode,
      questionText: request.text || null,
      symptoms: request.symptoms ?? null,
      catalogPlantId: request.catalogPlantId ?? null,
      createdAt: context.now,
    };
    return await saveMessage(context, message, photo);
  } catch (error) {
    await refundQuota(context, request.messageId);
    throw error;
  }
}

/** Answers a message once. A repeated `messageId` gets the stored answer. */
export async function processMessage<Request extends MessageRequest>(
  context: AssistantContext,
  task: MessageTask<Request>
): Promise<MessageResponse> {
  const message =
    (await readMessage(context, task.request.messageId)) ??
    (await createMessage(context, task));
  return { ...message, quota: await readQuota(context) };
}
