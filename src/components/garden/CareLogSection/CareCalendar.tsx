import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon, TONE_COLORS } from "@/components/ui";
import { formatShortWeekday } from "@/helpers/calendar/formatDate";
import type { CareDates } from "@/hooks/garden/useRecentCare";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { COMPACT_MAX_FONT_SCALE, usePalette } from "@/theme";
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDateParts,
} from "@gharsa/domain";

import { CARE_ICONS } from "./careIcons";
import { useStyles } from "./styles";

export const CALENDAR_DAY_COUNT = 2 * DAYS_PER_WEEK;

/** The first kind that a day has gives the day its colour. */
const CARE_KINDS = ["water", "rain", "fertilize", "harvest"] as const;

const CELL_TEXT_PROPS = {
  variant: "micro",
  isCentered: true,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface CareCalendarProps {
  firstDate: CalendarDate;
  careDates: CareDates;
}

export function CareCalendar({
  firstDate,
  careDates,
}: CareCalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const today = useAppSelector(selectToday);
  const dates = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) =>
    addDays(firstDate, index)
  );

  function countDays(kind: keyof CareDates): number {
    return dates.filter((date) => careDates[kind]?.includes(date)).length;
  }

  function renderDay(date: CalendarDate): ReactNode {
    const icons = CARE_KINDS.filter((kind) =>
      careDates[kind]?.includes(date)
    ).map((kind) => CARE_ICONS[kind]);
    const { background, content } = TONE_COLORS[icons[0]?.tone ?? "neutral"];

    return (
      <View
        key={date}
        style={[
          styles.calendarDay,
          { backgroundColor: palette[background] },
          date === today && styles.today,
        ]}
      >
        <AppText {...CELL_TEXT_PROPS} color={content}>
          {getDateParts(date).day}
        </AppText>
        <View style={styles.calendarIcons}>
          {icons.map(({ icon, tone }) => (
            <Icon
              key={icon}
              name={icon}
              size={icons.length > 1 ? 13 : 16}
              color={TONE_COLORS[tone].content}
            />
          ))}
        </View>
      </View>
    );
  }

  const firstWeek = dates.slice(0, DAYS_PER_WEEK);

  return (
    <View
      accessible
      role="img"
      aria-label={t("care.calendar.summary", {
        water: countDays("water"),
        rain: countDays("rain"),
        fertilize: countDays("fertilize"),
        harvest: countDays("harvest"),
      })}
      style={styles.calendar}
    >
      <View style={styles.week}>
        {firstWeek.map((date) => (
          <AppText
            key={date}
            {...CELL_TEXT_PROPS}
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.fill}
          >
            {formatShortWeekday(t, date)}
          </AppText>
        ))}
      </View>
      <View style={styles.week}>{firstWeek.map(renderDay)}</View>
      <View style={styles.week}>
        {dates.slice(DAYS_PER_WEEK).map(renderDay)}
      </View>
    </View>
  );
}
