import {
  type AssistantReply,
  type AssistantRequest,
  getLocalizedField,
  type PlantProblem,
} from "@gharsa/domain";

import { answerOptionalText, isEmergencyReply } from "./answerFromRetrieval";
import { chooseLanguage } from "./builtIn";
import { recognizePhoto } from "./recognizePhoto";
import { buildReply, REPLY_TEXTS } from "./replies";
import { type Match, MAX_MATCH_COUNT, selectMatches } from "./selectMatches";
import type { AssistantContext, IndexedContent, ReplyWithPhoto } from "./types";

type DiagnoseRequest = AssistantRequest<"diagnosePlant">;

/** Null if `matches` is empty. */
function buildDiagnosisReply(
  request: DiagnoseRequest,
  matches: Match<PlantProblem>[],
  source: AssistantReply["source"]
): AssistantReply | null {
  const language = chooseLanguage(request.text, request.language);
  const diagnoses = matches.map(({ candidate, confidence }) => ({
    problemId: candidate.id,
    confidence,
    name: getLocalizedField(candidate, "name", language),
    symptoms: getLocalizedField(candidate, "symptoms", language),
    steps: getLocalizedField(candidate, "steps", language),
    prevention: getLocalizedField(candidate, "prevention", language),
  }));
  const [bestDiagnosis] = diagnoses;
  if (!bestDiagnosis) {
    return null;
  }
  return buildReply({
    responseType: "answer",
    source,
    language,
    text: REPLY_TEXTS[language].formatDiagnosis(bestDiagnosis.name),
    subject: {
      plantIds: request.catalogPlantId ? [request.catalogPlantId] : [],
      intent: null,
      problemId: bestDiagnosis.problemId,
    },
    diagnoses,
  });
}

async function diagnosePhoto(
  context: AssistantContext,
  request: DiagnoseRequest,
  photoBase64: string
): Promise<ReplyWithPhoto> {
  const { text, catalogPlantId, symptoms } = request;
  const { problems } = await context.loadContent();
  const { photo, scores } = await recognizePhoto(
    context,
    photoBase64,
    (model, jpeg) =>
      model.diagnosePlant({
        jpeg,
        notes: { description: text, catalogPlantId, symptoms },
        candidates: problems.map(({ id, nameEn }) => ({ id, name: nameEn })),
      })
  );
  const language = chooseLanguage(request.text, request.language);
  const reply =
    buildDiagnosisReply(request, selectMatches(scores, problems), "model") ??
    buildReply({
      responseType: "notSure",
      source: "model",
      language,
      text: REPLY_TEXTS[language].photoNotSure,
    });
  return { ...reply, photo };
}

function diagnoseSymptoms(
  { builtInAssistant, problems }: IndexedContent,
  request: DiagnoseRequest,
  textReply: AssistantReply | null
): AssistantReply {
  const ranking = builtInAssistant.diagnoseProblem({
    description: request.text || undefined,
    signs: request.symptoms?.signs,
    soil: request.symptoms?.soil ?? undefined,
    catalogPlantId: request.catalogPlantId ?? undefined,
  });
  // A text without a symptom may be a follow-up question to a diagnosis.
  if (ranking.length === 0 && textReply?.responseType === "answer") {
    return textReply;
  }

  const scores = ranking.map(({ problem, confidence }) => ({
    id: problem.id,
    confidence,
  }));
  const language = chooseLanguage(request.text, request.language);
  const texts = REPLY_TEXTS[language];

  return (
    buildDiagnosisReply(request, selectMatches(scores, problems), "builtIn") ??
    buildReply({
      responseType: "notSure",
      source: "builtIn",
      language,
      text:
        ranking.length > 0 ? texts.symptomsAmbiguous : texts.symptomsNotSure,
      relatedQuestions: ranking
        .slice(0, MAX_MATCH_COUNT)
        .map(({ problem }) => getLocalizedField(problem, "name", language)),
    })
  );
}

export async function createDiagnoseReply(
  context: AssistantContext,
  request: DiagnoseRequest
): Promise<ReplyWithPhoto> {
  const textReply = await answerOptionalText(context, request);
  if (textReply && isEmergencyReply(textReply)) return textReply;

  return request.photoBase64
    ? diagnosePhoto(context, request, request.photoBase64)
    : diagnoseSymptoms(await context.loadContent(), request, textReply);
}
