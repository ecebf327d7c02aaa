import { type AssistantRequest, getInlinePlantName } from "@gharsa/domain";

import { answerOptionalText, isEmergencyReply } from "./answerFromRetrieval";
import { chooseLanguage } from "./builtIn";
import { recognizePhoto } from "./recognizePhoto";
import { buildReply, REPLY_TEXTS } from "./replies";
import { selectMatches } from "./selectMatches";
import type { AssistantContext, ReplyWithPhoto } from "./types";

export async function createIdentifyReply(
  context: AssistantContext,
  request: AssistantRequest<"identifyPlant">
): Promise<ReplyWithPhoto> {
  const textReply = await answerOptionalText(context, request);
  if (textReply && isEmergencyReply(textReply)) return textReply;

  const { plants } = await context.loadContent();
  const { photo, scores } = await recognizePhoto(
    context,
    request.photoBase64,
    (model, jpeg) =>
      model.identifyPlant({
        jpeg,
        notes: { description: request.text },
        candidates: plants.map(({ id, scientificName }) => ({
          id,
          name: scientificName,
        })),
      })
  );
  const matches = selectMatches(scores, plants);
  const bestPlant = matches[0]?.candidate;
  const language = chooseLanguage(request.text, request.language);
  const texts = REPLY_TEXTS[language];

  const reply = buildReply({
    responseType: bestPlant ? "answer" : "notSure",
    source: "model",
    language,
    text: bestPlant
      ? texts.formatMatch(getInlinePlantName(bestPlant, language))
      : texts.photoNotSure,
    subject: {
      plantIds: bestPlant ? [bestPlant.id] : [],
      intent: null,
      problemId: null,
    },
    matches: matches.map(({ candidate, confidence }) => ({
      plantId: candidate.id,
      confidence,
    })),
  });
  return { ...reply, photo };
}
