import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import type {
  AssistantModel,
  ScoredId,
} from "../../functions/src/assistant/model/types";
import type { ModelPreset } from "../functions/contracts";

const ANSWER_TEXTS = {
  en: "This answer comes from the development stand-in for a model server.",
  ar: "هذه الإجابة من البديل التجريبي لخادم النموذج.",
};

const PLANT_SCORES = [
  { id: "arabian-jasmine", confidence: 0.86 },
  { id: "gardenia", confidence: 0.52 },
  { id: "lemon", confidence: 0.41 },
];

const PROBLEM_SCORES = [
  { id: "powdery-mildew", confidence: 0.78 },
  { id: "dust-damage", confidence: 0.44 },
];

function createFixedModel(
  plantScores: ScoredId[],
  problemScores: ScoredId[]
): AssistantModel {
  return {
    answerQuestion: async ({ language }) => ({
      responseType: "answer",
      text: ANSWER_TEXTS[language],
    }),
    identifyPlant: async () => plantScores,
    diagnosePlant: async () => problemScores,
  };
}

async function rejectRequest(): Promise<never> {
  throw new Error('The model preset is "failure".');
}

const MODELS_BY_PRESET: Record<ModelPreset, AssistantModel | null> = {
  none: null,
  confidentMatches: createFixedModel(PLANT_SCORES, []),
  lowConfidence: createFixedModel(
    [{ id: "arabian-jasmine", confidence: 0.3 }],
    [{ id: "powdery-mildew", confidence: 0.3 }]
  ),
  diagnosis: createFixedModel(PLANT_SCORES, PROBLEM_SCORES),
  failure: {
    answerQuestion: rejectRequest,
    identifyPlant: rejectRequest,
    diagnosePlant: rejectRequest,
  },
};

export interface FakeAssistantModel {
  getModel(uid: string): Promise<AssistantModel | null>;
  setPreset(uid: string, preset: ModelPreset): Promise<void>;
}

/** Keeps each user's preset in Firestore, which the emulated functions share. */
export function createFakeAssistantModel(
  firestore: Firestore
): FakeAssistantModel {
  function getPresetRef(uid: string): DocumentReference {
    return firestore.collection("devModelPresets").doc(uid);
  }

  return {
    async getModel(uid) {
      const snapshot = await getPresetRef(uid).get();
      const preset: ModelPreset = snapshot.get("preset") ?? "none";
      return MODELS_BY_PRESET[preset];
    },

    async setPreset(uid, preset) {
      await getPresetRef(uid).set({ preset });
    },
  };
}
