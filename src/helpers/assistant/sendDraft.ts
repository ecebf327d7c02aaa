import type { Services } from "@/services/types";
import {
  type GardenSummary,
  type MessageResponse,
  PHOTO_REFUSAL_CODES,
} from "@gharsa/domain";

import { BackendError } from "../errors/BackendError";

import type { MessageDraft } from "./types";

/** Calls the function of the draft's mode. */
export async function sendDraft(
  { backend, clock, photoCapture }: Services,
  { mode, photo, symptoms, ...fields }: MessageDraft,
  garden: GardenSummary
): Promise<MessageResponse> {
  const request = { ...fields, garden, timeZone: clock.getTimeZone() };
  if (mode === "ask") {
    return backend.callFunction("assistantAsk", request);
  }
  if (!photo) {
    return backend.callFunction("diagnosePlant", { ...request, symptoms });
  }

  // The server would refuse too, but only after the upload.
  const { modelStatus } = await backend.callFunction("getAssistantStatus", {});
  if (modelStatus !== "granted") {
    throw new BackendError({ code: PHOTO_REFUSAL_CODES[modelStatus] });
  }
  const { base64 } = await photoCapture.readPhoto(photo);
  return backend.callFunction(`${mode}Plant`, {
    ...request,
    photoBase64: base64,
  });
}
