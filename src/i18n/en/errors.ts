import { accountErrors } from "./accountErrors";
import { achievementsErrors } from "./achievementsErrors";
import { assistantErrors } from "./assistantErrors";
import { communityErrors } from "./communityErrors";
import { editorErrors } from "./editorErrors";
import { shopErrors } from "./shopErrors";

export const errors = {
  ...accountErrors,
  ...achievementsErrors,
  ...assistantErrors,
  ...communityErrors,
  ...editorErrors,
  ...shopErrors,
  crashTitle: "Something went wrong",
  crashMessage: "Your garden is safe on this phone. Try again.",
  loadTitle: "This could not be loaded",
  loadMessage: "Nothing is lost. Try again.",
  unknown: "That did not work. Please try again.",
  unreachable: "No connection. Check your internet and try again.",
  timeout: "The server took too long to answer. Please try again.",
  unauthenticated: "We could not confirm your sign-in. Please try again.",
  forbidden: "Your account is not allowed to do that.",
  invalidInput: "Something you entered was not accepted. Please check it.",
  rateLimited: "Too many tries. Try again in {{duration}}.",
  codeWrong_one: "That code is not right. {{count}} try left.",
  codeWrong_other: "That code is not right. {{count}} tries left.",
  codeExpired: "That code has expired. Ask for a new one.",
  codeLocked: "Too many wrong tries. Ask for a new code.",
  accountDisabled: "This account has been disabled.",
  mailUnavailable:
    "We could not send the e-mail. Check the address and try again.",
  mediaNotAnImage: "That file is not a photo.",
  mediaTooLarge: "That photo is larger than 5 MB.",
  mediaTooManyPixels: "That photo is larger than 25 megapixels.",
  mediaDailyLimit: "You have uploaded 200 photos today. Try again tomorrow.",
  seconds_one: "{{count}} second",
  seconds_other: "{{count}} seconds",
  minutes_one: "{{count}} minute",
  minutes_other: "{{count}} minutes",
  hours_one: "{{count}} hour",
  hours_other: "{{count}} hours",
} as const;
