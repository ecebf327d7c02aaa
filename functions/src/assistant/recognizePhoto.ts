import * as logger from "firebase-functions/logger";

import { createCallableError } from "../callables/createCallableError";
import { convertToJpeg, encodePhoto } from "../media/encodePhoto";
import type { EncodedPhoto } from "../media/mediaStorage";

import type { AssistantModel, ScoredId } from "./model/types";
import { requireModel } from "./modelAccess";
import type { AssistantContext } from "./types";

/** A larger image costs a vision model more tokens and more time. */
const MODEL_PHOTO_SIDE_PIXELS = 1024;

/** Validates the photo, strips its metadata, and has the model score it. */
export async function recognizePhoto(
  context: AssistantContext,
  photoBase64: string,
  requestScores: (model: AssistantModel, jpeg: Buffer) => Promise<ScoredId[]>
): Promise<{ photo: EncodedPhoto; scores: ScoredId[] }> {
  const model = await requireModel(context);
  const photo = await encodePhoto(Buffer.from(photoBase64, "base64"));
  // llama.cpp cannot decode the WebP in which photos are stored.
  const jpeg = await convertToJpeg(photo.full, MODEL_PHOTO_SIDE_PIXELS);

  try {
    return { photo, scores: await requestScores(model, jpeg) };
  } catch (error) {
    logger.error("The model failed on a photo", { error: String(error) });
    throw createCallableError(
      { code: "photoRecognitionFailed" },
      "The model server failed or sent an invalid reply."
    );
  }
}
