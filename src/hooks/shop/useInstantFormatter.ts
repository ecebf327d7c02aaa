import { useTranslation } from "react-i18next";

import { formatRelativeDate, formatTime } from "@/helpers/calendar/formatDate";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import { getLocalDate } from "@gharsa/domain";

import { useAppSelector } from "../useAppStore";

/** Formats an instant as "Today, 8:04 am" or "12 May, 8:04 am". */
export function useInstantFormatter(): (instant: number) => string {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  return (instant) =>
    [
      formatRelativeDate(t, getLocalDate(instant, timeZone), today),
      formatTime(t, instant, timeZone),
    ].join(t("common.listSeparator"));
}
