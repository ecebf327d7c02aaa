import type { AssistantReply } from "@gharsa/domain";

export const REPLY_TEXTS = {
  en: {
    formatMatch: (name: string) => `This looks like ${name}`,
    formatDiagnosis: (name: string) => `Likely issue: ${name}`,
    photoNotSure: "Not sure, try a closer photo in daylight",
    symptomsNotSure:
      "Not sure. Tell me more: which plant it is, what you see on it, and how the soil feels.",
    symptomsAmbiguous:
      "Not sure, because several problems look like this. Add another symptom, or read about the closest ones.",
    offTopic:
      "I can only help with gardening. Ask me about watering, sowing, pests or any of your plants.",
  },
  ar: {
    formatMatch: (name: string) => `الأقرب إلى صورتك: ${name}`,
    formatDiagnosis: (name: string) => `المشكلة المرجّحة: ${name}`,
    photoNotSure: "لست متأكدًا، جرّب صورة أقرب في ضوء النهار",
    symptomsNotSure:
      "لست متأكدًا. أخبرني بالمزيد: ما النبتة، وماذا ترى عليها، وكيف حال التربة؟",
    symptomsAmbiguous:
      "لست متأكدًا، فهذه الأعراض تشترك فيها عدة مشكلات. أضف عرَضًا آخر، أو اقرأ عن أقربها.",
    offTopic:
      "أساعدك في أمور الزراعة فقط. اسألني عن الري أو البذر أو الآفات أو عن أي نبتة عندك.",
  },
};

export function buildReply(
  fields: Partial<AssistantReply> &
    Pick<AssistantReply, "responseType" | "source" | "language" | "text">
): AssistantReply {
  return {
    links: [],
    relatedQuestions: [],
    subject: { plantIds: [], intent: null, problemId: null },
    matches: [],
    diagnoses: [],
    ...fields,
  };
}
