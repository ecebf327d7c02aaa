import type { TFunction } from "i18next";

import type { SowingContext } from "@gharsa/domain";

import { formatMonth } from "../calendar/formatDate";

export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function getFollowingMonth(month: number): number {
  return (month % MONTH_NUMBERS.length) + 1;
}

/** The first of the ascending `months` from `startMonth` on, wrapping at December. */
export function findUpcomingMonth(
  months: number[],
  startMonth: number
): number | undefined {
  return months.find((month) => month >= startMonth) ?? months[0];
}

/** "April, October to February". `months` is in ascending order. */
export function formatSowingMonths(t: TFunction, months: number[]): string {
  if (months.length === 0) return t("catalog.sowing.never");
  if (months.length === MONTH_NUMBERS.length)
    return t("catalog.sowing.allYear");

  const followingMonths = months.map(getFollowingMonth);
  const rangeStarts = months.filter(
    (month) => !followingMonths.includes(month)
  );
  const rangeEnds = months.filter(
    (month) => !months.includes(getFollowingMonth(month))
  );

  return rangeStarts
    .map((start) => {
      const end = findUpcomingMonth(rangeEnds, start) ?? start;
      return start === end
        ? formatMonth(t, start)
        : t("catalog.sowing.monthRange", {
            first: formatMonth(t, start),
            last: formatMonth(t, end),
          });
    })
    .join(t("catalog.sowing.rangeSeparator"));
}

export function formatClimate(
  t: TFunction,
  { climate, isSouthernHemisphere }: SowingContext
): string {
  const climateName = t("catalog.sowing.climate", {
    name: t(`profile.climate.names.${climate}`),
  });
  return isSouthernHemisphere
    ? t("catalog.sowing.southernClimate", { climate: climateName })
    : climateName;
}

/** The month and the climate that the `sowNow` filter uses. */
export function formatSowingContext(
  t: TFunction,
  context: SowingContext
): string {
  return `${formatMonth(t, context.month)} · ${formatClimate(t, context)}`;
}
