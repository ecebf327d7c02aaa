import type { TFunction } from "i18next";

import { getLocalDate, HOUR_MS, MINUTE_MS, UTC_DAY_MS } from "@gharsa/domain";

import { formatRelativeDate } from "../calendar/formatDate";

/** "Just now", "5 minutes ago", "2 hours ago", "Yesterday" or "16 May". */
export function formatElapsedTime(
  t: TFunction,
  instant: number,
  { now, timeZone }: { now: number; timeZone: string }
): string {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) return t("community.time.justNow");
  if (elapsedMs >= UTC_DAY_MS) {
    return formatRelativeDate(
      t,
      getLocalDate(instant, timeZone),
      getLocalDate(now, timeZone)
    );
  }
  const duration =
    elapsedMs < HOUR_MS
      ? t("errors.minutes", { count: Math.floor(elapsedMs / MINUTE_MS) })
      : t("errors.hours", { count: Math.floor(elapsedMs / HOUR_MS) });
  return t("community.time.ago", { duration });
}
