import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import type { CalendarDay } from "@/helpers/achievements/streakCalendar";
import { formatDate } from "@/helpers/calendar/formatDate";
import { type ColorToken, COMPACT_MAX_FONT_SCALE } from "@/theme";
import { type CalendarDate, getDateParts } from "@gharsa/domain";

import { useStyles } from "./styles";

interface DayNumberProps {
  day: CalendarDay;
  today: CalendarDate;
}

function DayNumber({
  day: { date, hasCare, isInStreak },
  today,
}: DayNumberProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const plainColor: ColorToken = date > today ? "textSecondary" : "text";
  const dateText = formatDate(t, date, today);
  const dayTypeText = t(`achievements.calendar.${hasCare ? "care" : "rest"}`);

  return (
    <View
      accessible
      aria-label={isInStreak ? `${dateText}: ${dayTypeText}` : dateText}
      style={[
        styles.day,
        date === today && styles.today,
        hasCare && styles.care,
      ]}
    >
      <AppText
        variant={hasCare ? "labelStrong" : "bodySmall"}
        color={hasCare ? "onPrimary" : plainColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getDateParts(date).day}
      </AppText>
    </View>
  );
}

interface CalendarWeekProps {
  days: CalendarDay[];
  today: CalendarDate;
}

/** A band joins the days of a streak. */
export function CalendarWeek({ days, today }: CalendarWeekProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.week}>
      {days.map((day, index) => (
        <View
          key={day.date}
          style={[
            styles.cell,
            day.isInStreak && styles.rest,
            !days[index - 1]?.isInStreak && styles.bandStart,
            !days[index + 1]?.isInStreak && styles.bandEnd,
          ]}
        >
          {day.isInMonth && <DayNumber day={day} today={today} />}
        </View>
      ))}
    </View>
  );
}
