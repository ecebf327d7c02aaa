import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import {
  formatRelativeDate,
  formatShortWeekday,
} from "@/helpers/calendar/formatDate";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { selectWeekOutlook } from "@/store/garden/listSelectors";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";

export function WeekStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A narrow window has room for a long name only beside a short one.
  const isNarrowWindow = useIsNarrowWindow();
  const today = useAppSelector(selectToday);
  const outlook = useAppSelector(selectWeekOutlook);

  return (
    <View style={styles.week}>
      {outlook.map(({ date, plantCount }) => {
        const isToday = date === today;
        const textProps = {
          color: isToday ? "heroBackground" : "onHero",
          isCentered: true,
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
        } as const;

        return (
          <View
            key={date}
            accessible
            aria-label={`${formatRelativeDate(t, date, today)}: ${t("garden.plantCount", { count: plantCount })}`}
            style={[
              styles.day,
              !isNarrowWindow && styles.equalWidth,
              isToday && styles.today,
            ]}
          >
            <AppText variant="micro" {...textProps}>
              {formatShortWeekday(t, date)}
            </AppText>
            <AppText variant="labelStrong" {...textProps}>
              {plantCount > 0 ? plantCount : "·"}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
