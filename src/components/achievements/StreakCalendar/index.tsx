import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, IconButton } from "@/components/ui";
import {
  buildCalendarWeeks,
  getMonthStart,
  getNextMonthStart,
  getPreviousMonthStart,
} from "@/helpers/achievements/streakCalendar";
import { formatMonth, formatShortWeekday } from "@/helpers/calendar/formatDate";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { selectStreakDays } from "@/store/garden/gardenSelectors";
import { selectCareDays } from "@/store/garden/gardenSlice";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import { getDateParts } from "@gharsa/domain";

import { CalendarWeek } from "./CalendarWeek";
import { useStyles } from "./styles";

export function StreakCalendar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const careDays = useAppSelector(selectCareDays);
  const hasCurrentStreak = useAppSelector(selectStreakDays) > 0;
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const weeks = buildCalendarWeeks({
    monthStart,
    careDays,
    today,
    hasCurrentStreak,
    language,
  });
  const { month, year } = getDateParts(monthStart);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t("achievements.calendar.previous")}
          isDisabled={!careDays.some(({ date }) => date < monthStart)}
          onPress={() => setMonthStart(getPreviousMonthStart)}
        />
        <AppText
          role="heading"
          variant="subheading"
          isCentered
          style={styles.column}
        >
          {`${formatMonth(t, month)} ${year}`}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t("achievements.calendar.next")}
          isDisabled={getNextMonthStart(monthStart) > today}
          onPress={() => setMonthStart(getNextMonthStart)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ date }) => (
          <AppText
            key={date}
            variant="micro"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatShortWeekday(t, date)}
          </AppText>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <CalendarWeek key={weekIndex} days={days} today={today} />
      ))}
      <View aria-hidden style={styles.legend}>
        {(["care", "rest"] as const).map((dayType) => (
          <View key={dayType} style={styles.legendItem}>
            <View style={[styles.swatch, styles[dayType]]} />
            <AppText variant="caption" color="textSecondary">
              {t(`achievements.calendar.${dayType}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
