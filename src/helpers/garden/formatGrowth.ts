import type { TFunction } from "i18next";

import type { CalendarDate, GrowthEntry } from "@gharsa/domain";

import { formatDate } from "../calendar/formatDate";
import { isolateLeftToRight } from "../text/isolateLeftToRight";

import type { HeightChange, HeightMeasurement } from "./growthHistory";

function roundHeight(heightCm: number): number {
  return Number(heightCm.toFixed(2));
}

/** "58.5 cm". */
export function formatHeight(t: TFunction, heightCm: number): string {
  return `${roundHeight(heightCm)} ${t("growth.centimeters")}`;
}

/** "58 cm on 16 May". */
export function formatMeasurement(
  t: TFunction,
  { date, heightCm }: HeightMeasurement,
  today: CalendarDate
): string {
  return t("growth.measurement", {
    height: formatHeight(t, heightCm),
    date: formatDate(t, date, today),
  });
}

/** "16 May · 58 cm", or the date alone. */
export function formatPhotoCaption(
  t: TFunction,
  { at, heightCm }: GrowthEntry,
  today: CalendarDate
): string {
  const date = formatDate(t, at, today);
  return heightCm === null ? date : `${date} · ${formatHeight(t, heightCm)}`;
}

function formatDifference(t: TFunction, differenceCm: number): string {
  const magnitude = roundHeight(Math.abs(differenceCm));
  if (magnitude === 0) return t("growth.change.none");
  return isolateLeftToRight(`${differenceCm > 0 ? "+" : "−"}${magnitude}`);
}

/** "+9 this week" or "No change since 7 May". */
export function formatHeightChange(
  t: TFunction,
  { differenceCm, baselineDate, isWithinWeek }: HeightChange,
  today: CalendarDate
): string {
  const difference = formatDifference(t, differenceCm);
  return isWithinWeek
    ? t("growth.change.thisWeek", { difference })
    : t("growth.change.sinceDate", {
        difference,
        date: formatDate(t, baselineDate, today),
      });
}
