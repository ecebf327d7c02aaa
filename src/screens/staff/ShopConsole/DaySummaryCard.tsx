import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppText,
  Card,
  IconButton,
  Notice,
  SkeletonList,
} from "@/components/ui";
import { formatDatePhrase } from "@/helpers/calendar/formatDate";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import {
  CONSOLE_POLLING,
  useGetDeliverySummaryQuery,
} from "@/store/shop/consoleApi";
import { addDays, getLocalDayRange } from "@gharsa/domain";

import { DayFigures } from "./DayFigures";
import { useStyles } from "./styles";

export function DaySummaryCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, dayOffset);
  const range = useMemo(
    () => getLocalDayRange(date, timeZone),
    [date, timeZone]
  );
  const {
    currentData: summary,
    error,
    refetch,
  } = useGetDeliverySummaryQuery(range, CONSOLE_POLLING);

  const fallback = error ? (
    <Notice
      tone="error"
      message={getErrorMessage(t, error)}
      action={{ label: t("common.retry"), onPress: refetch }}
    />
  ) : (
    <SkeletonList heights={[76]} />
  );

  return (
    <Card style={styles.summary}>
      <View style={styles.summaryHeader}>
        <AppText variant="bodySmall" color="onHero" style={styles.fill}>
          {t("shop.console.summary.cash", {
            day: formatDatePhrase(t, date, today),
          })}
        </AppText>
        <IconButton
          icon="chevron-back"
          variant="onDark"
          label={t("shop.console.summary.previousDay")}
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="onDark"
          label={t("shop.console.summary.nextDay")}
          isDisabled={dayOffset === 0}
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </View>
      {summary ? <DayFigures summary={summary} /> : fallback}
    </Card>
  );
}
