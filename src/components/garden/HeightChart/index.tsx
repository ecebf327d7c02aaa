import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";

import { AppText } from "@/components/ui";
import { formatDate } from "@/helpers/calendar/formatDate";
import { formatMeasurement } from "@/helpers/garden/formatGrowth";
import type { HeightMeasurement } from "@/helpers/garden/growthHistory";
import {
  computeHeightChartLayout,
  findNearestPoint,
} from "@/helpers/garden/heightChartLayout";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { CalendarDate } from "@gharsa/domain";

import { ChartTooltip } from "./ChartTooltip";
import { HeightPlot } from "./HeightPlot";
import { PLOT_HEIGHT, TICK_LABEL_HEIGHT, useStyles } from "./styles";

// Labels are native text, because react-native-svg does not shape Arabic.
const AXIS_LABEL_PROPS = {
  variant: "micro",
  color: "textSecondary",
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface HeightChartProps {
  /** One a day, oldest first. */
  measurements: HeightMeasurement[];
  today: CalendarDate;
}

export function HeightChart({
  measurements,
  today,
}: HeightChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useLayoutDirection();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const layout = useMemo(
    () =>
      computeHeightChartLayout(
        measurements,
        { width, height: PLOT_HEIGHT },
        isRtl
      ),
    [measurements, width, isRtl]
  );
  const first = measurements.at(0);
  const latest = measurements.at(-1);
  if (!first || !latest) return null;

  const isSinglePoint = first === latest;
  const selectedPoint = layout.points.find(({ date }) => date === selectedDate);
  const summary = t(
    isSinglePoint ? "growth.chart.singlePointSummary" : "growth.chart.summary",
    {
      first: formatMeasurement(t, first, today),
      latest: formatMeasurement(t, latest, today),
    }
  );

  function toggleNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const { date } = findNearestPoint(layout.points, nativeEvent.locationX);
    setSelectedDate(date === selectedDate ? null : date);
  }

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.body}>
        <View style={styles.heightAxis}>
          {layout.ticks.map(({ heightCm, y }) => (
            <AppText
              key={heightCm}
              {...AXIS_LABEL_PROPS}
              style={[styles.tickLabel, { top: y - TICK_LABEL_HEIGHT / 2 }]}
            >
              {heightCm}
            </AppText>
          ))}
        </View>
        <View
          testID="height-plot"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={toggleNearestPoint}
          style={styles.plot}
        >
          {width > 0 && (
            <HeightPlot
              layout={layout}
              width={width}
              selectedPoint={selectedPoint}
            />
          )}
          {selectedPoint && (
            <ChartTooltip
              label={formatMeasurement(t, selectedPoint, today)}
              point={selectedPoint}
              plotWidth={width}
            />
          )}
        </View>
      </View>
      <View style={[styles.dateAxis, isSinglePoint && styles.singleDateAxis]}>
        {(isSinglePoint ? [latest] : [first, latest]).map(({ date }) => (
          <AppText key={date} {...AXIS_LABEL_PROPS}>
            {formatDate(t, date, today)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
