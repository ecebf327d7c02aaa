/**
 * The messages that form schemas report. Each is a key of the app's
 * `validation` translations.
 */
export const VALIDATION_MESSAGES = [
  "emailInvalid",
  "codeInvalid",
  "displayNameTooShort",
  "displayNameTooLong",
  "spaceNameRequired",
  "spaceNameTooLong",
  "nicknameTooLong",
  "noteTooLong",
  "dateInFuture",
  "numberInvalid",
  "numberAmbiguous",
  "quantityOutOfRange",
  "piecesNotWhole",
  "heightOutOfRange",
  "growthEntryEmpty",
  "dateRangeReversed",
  "dateRangeTooLong",
  "postPhotoRequired",
  "captionTooLong",
  "commentRequired",
  "commentTooLong",
] as const;
export type ValidationMessage = (typeof VALIDATION_MESSAGES)[number];
