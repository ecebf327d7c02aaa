import type { TFunction } from "i18next";

import {
  type CalendarDate,
  getDayDifference,
  type WateringReason,
  type WateringSchedule,
} from "@gharsa/domain";

import {
  formatDateNoun,
  formatDatePhrase,
  formatRelativeDate,
} from "../calendar/formatDate";

/** The one cause that a list row has room for. */
function formatHint(t: TFunction, reason: WateringReason): string | null {
  if (reason.forecast) return t("watering.hints.forecast");
  if (reason.isStillWet) return t("watering.hints.stillWet");
  if (reason.rain?.hasMovedDate) return t("watering.hints.rain");
  if (reason.weatherShiftDays < 0) return t("watering.hints.sooner");
  if (reason.weatherShiftDays > 0) return t("watering.hints.later");
  return null;
}

/** "Overdue by 1 day", "Today · sooner in the heat" or "Friday · in 3 days". */
export function formatDueStatus(
  t: TFunction,
  { dueDate, reason }: WateringSchedule,
  today: CalendarDate
): string {
  const daysLeft = getDayDifference(today, dueDate);
  if (daysLeft < 0) return t("watering.overdue", { count: -daysLeft });

  const countdown =
    daysLeft > 1 ? t("watering.inDays", { count: daysLeft }) : null;
  return [
    formatRelativeDate(t, dueDate, today),
    formatHint(t, reason) ?? countdown,
  ]
    .filter(Boolean)
    .join(" · ");
}

function formatDateChanges(
  t: TFunction,
  { dueDate, reason }: WateringSchedule,
  today: CalendarDate
): string[] {
  const { rain, forecast, isStillWet, isNeverWatered } = reason;
  const date = formatDateNoun(t, dueDate, today);
  const sentences: string[] = [];

  if (isNeverWatered) sentences.push(t("watering.reasons.neverWatered"));
  if (rain) {
    const isLastMove = rain.hasMovedDate && !forecast && !isStillWet;
    const values = {
      mm: Math.round(rain.mm),
      when: formatDatePhrase(t, rain.date, today),
      date,
    };
    sentences.push(
      t(
        isLastMove
          ? "watering.reasons.rainMoved"
          : "watering.reasons.rainCounted",
        values
      )
    );
  }
  if (forecast) {
    sentences.push(
      t("watering.reasons.forecast", { mm: Math.round(forecast.mm), date })
    );
  } else if (isStillWet) {
    sentences.push(t("watering.reasons.stillWet", { date }));
  }
  return sentences;
}

function formatWeatherCause(
  t: TFunction,
  reason: WateringReason,
  today: CalendarDate
): string | null {
  const heatFactor = reason.factors.find((factor) => factor.code === "heat");
  const humidityFactor = reason.factors.find(
    (factor) => factor.code === "humidity"
  );
  const values = {
    temperature: Math.round(heatFactor?.maxTempC ?? 0),
    humidity: Math.round(humidityFactor?.meanHumidity ?? 0),
    when: formatDatePhrase(t, reason.weatherDate, today),
  };

  if (heatFactor && humidityFactor)
    return t("watering.reasons.heatAndHumidity", values);
  if (humidityFactor) return t("watering.reasons.humidity", values);
  if (reason.weatherShiftDays > 0) return t("watering.reasons.earlierHumidity");
  return heatFactor ? t("watering.reasons.heat", values) : null;
}

function formatWeatherEffect(
  t: TFunction,
  reason: WateringReason,
  today: CalendarDate
): string[] {
  const weather = formatWeatherCause(t, reason, today);
  if (weather === null) return [];

  const shiftDays = reason.weatherShiftDays;
  if (shiftDays === 0) return [t("watering.reasons.unmoved", { weather })];
  return [
    t(shiftDays < 0 ? "watering.reasons.sooner" : "watering.reasons.later", {
      weather,
      count: Math.abs(shiftDays),
    }),
  ];
}

/** Names every factor behind the date, and claims a move only if it moved. */
export function formatWateringReason(
  t: TFunction,
  schedule: WateringSchedule,
  today: CalendarDate
): string {
  const { reason } = schedule;
  const interval = t("watering.every", { count: reason.intervalDays });
  const containerSentences = reason.factors
    .filter((factor) => factor.code === "container")
    .map(({ container }) =>
      t(`watering.reasons.containers.${container}`, { interval })
    );

  return [
    ...formatDateChanges(t, schedule, today),
    ...formatWeatherEffect(t, reason, today),
    ...containerSentences,
  ].join(" ");
}
