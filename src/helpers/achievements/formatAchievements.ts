import type { TFunction } from "i18next";

import {
  type Badge,
  type CalendarDate,
  type Challenge,
  getDateParts,
  getChallengePhase,
  HOUR_MS,
  MINUTE_MS,
  UTC_DAY_MS,
} from "@gharsa/domain";

import { formatDate } from "../calendar/formatDate";

/** Keeps a day and its month on one line. */
const NO_BREAK_SPACE = "\u00A0";

export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** The largest whole unit: "6 days", "5 hours" or "1 minute". */
export function formatTimeSpan(t: TFunction, durationMs: number): string {
  if (durationMs >= UTC_DAY_MS) {
    return t("achievements.days", {
      count: Math.floor(durationMs / UTC_DAY_MS),
    });
  }
  return durationMs >= HOUR_MS
    ? t("errors.hours", { count: Math.floor(durationMs / HOUR_MS) })
    : t("errors.minutes", { count: Math.ceil(durationMs / MINUTE_MS) });
}

export function formatChallengeTiming(
  t: TFunction,
  challenge: Challenge,
  now: number
): string {
  const phase = getChallengePhase(challenge, now);
  if (phase === "finished") return t("achievements.challenges.ended");

  const deadline = phase === "active" ? challenge.endsAt : challenge.startsAt;
  return t(`achievements.challenges.timing.${phase}`, {
    duration: formatTimeSpan(t, deadline - now),
  });
}

export function formatChallengeDates(
  t: TFunction,
  { firstDate, lastDate }: DateRange,
  today: CalendarDate
): string {
  const isWithinOneYear =
    getDateParts(firstDate).year === getDateParts(lastDate).year;
  return t("achievements.challenges.dates", {
    first: formatDate(t, firstDate, today).replace(" ", NO_BREAK_SPACE),
    last: formatDate(t, lastDate, isWithinOneYear ? today : firstDate).replace(
      " ",
      NO_BREAK_SPACE
    ),
  });
}

/** "50 points · 6 days left". */
export function formatChallengeSummary(
  t: TFunction,
  challenge: Challenge,
  now: number
): string {
  const points = t("achievements.points", { count: challenge.points });
  return `${points} · ${formatChallengeTiming(t, challenge, now)}`;
}

export function formatBadgeGoal(
  t: TFunction,
  { rule, threshold }: Pick<Badge, "rule" | "threshold">
): string {
  return t(`achievements.badges.goals.${rule}`, { count: threshold });
}
