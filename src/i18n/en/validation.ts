import {
  MAX_ABSENCE_DAYS,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HARVEST_QUANTITY,
  MAX_HEIGHT_CM,
  MAX_NICKNAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SPACE_NAME_LENGTH,
  type ValidationMessage,
} from "@gharsa/domain";

export const validation: Record<ValidationMessage, string> = {
  emailInvalid: "Enter an address like name@example.com.",
  codeInvalid: "Enter the six digits from the e-mail.",
  displayNameTooShort: "Enter a name of at least two letters.",
  displayNameTooLong: `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  spaceNameRequired: "Give this space a name.",
  spaceNameTooLong: `Use at most ${MAX_SPACE_NAME_LENGTH} characters.`,
  nicknameTooLong: `Use at most ${MAX_NICKNAME_LENGTH} characters.`,
  noteTooLong: `Use at most ${MAX_NOTE_LENGTH} characters.`,
  dateInFuture: "This cannot be in the future.",
  numberInvalid: "Type a number, like 3 or 1.5.",
  numberAmbiguous:
    "That could mean two numbers. Type it like 1500 or like 1.5.",
  quantityOutOfRange: `Enter an amount above 0 and up to ${MAX_HARVEST_QUANTITY}.`,
  piecesNotWhole: "Count pieces in whole numbers.",
  heightOutOfRange: `Enter a height from 0 to ${MAX_HEIGHT_CM} cm.`,
  growthEntryEmpty: "Add a height, a photo or a note.",
  dateRangeReversed: "The last day cannot be before the first.",
  dateRangeTooLong: `Plan at most ${MAX_ABSENCE_DAYS} days at a time.`,
};
