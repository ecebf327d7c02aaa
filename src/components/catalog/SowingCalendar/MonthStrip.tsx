import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import { formatMonth } from "@/helpers/calendar/formatDate";
import { MONTH_NUMBERS } from "@/helpers/catalog/formatSowing";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";

interface MonthStripProps {
  sowingMonths: number[];
  currentMonth: number;
}

/** Hidden from screen readers, because the card states the months as text. */
export function MonthStrip({
  sowingMonths,
  currentMonth,
}: MonthStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  return (
    <View aria-hidden style={styles.strip}>
      {MONTH_NUMBERS.map((month) => {
        const isSowingMonth = sowingMonths.includes(month);
        const isCurrent = month === currentMonth;

        return (
          <View key={month} style={styles.month}>
            <View style={[styles.bar, isSowingMonth && styles.sowingBar]}>
              {isSowingMonth && (
                <Icon name="leaf" size={12} color="onPrimary" />
              )}
            </View>
            <View style={isCurrent && styles.currentLabel}>
              <AppText
                variant="micro"
                color={isCurrent ? "surface" : "textSecondary"}
                isCentered
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {/* Arabic abbreviates a month by its number, not its initial. */}
                {language === "ar" ? month : formatMonth(t, month).charAt(0)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
