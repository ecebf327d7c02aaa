import { MAX_MESSAGES_PER_DAY } from "@gharsa/domain";

export const assistantErrors = {
  assistantDailyLimit: `You have used today’s ${MAX_MESSAGES_PER_DAY} questions.`,
  assistantConsentRequired: "Rayhan needs your permission to use the AI model.",
  assistantPhotoMissing:
    "That photo is no longer available. Remove it and try again.",
  photoRecognitionFailed:
    "Rayhan could not examine the photo just now. It did not use one of your questions.",
  photoRecognitionUnavailable: "Photo recognition is unavailable.",
} as const;
