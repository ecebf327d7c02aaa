import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, IconButton } from "@/components/ui";
import {
  formatHeight,
  formatHeightChange,
} from "@/helpers/garden/formatGrowth";
import {
  getDailyHeights,
  getHeightChange,
} from "@/helpers/garden/growthHistory";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import type { GrowthEntry } from "@gharsa/domain";

import { HeightChart } from "../HeightChart";

import { styles } from "./styles";

interface HeightCardProps {
  entries: GrowthEntry[];
  onAdd: () => void;
}

export function HeightCard({ entries, onAdd }: HeightCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const measurements = useMemo(() => getDailyHeights(entries), [entries]);
  const latest = measurements.at(-1);
  const change = getHeightChange(measurements, today);

  return (
    <Card>
      <View style={styles.heightHeader}>
        <View style={[styles.titleRow, styles.heightTitle]}>
          <AppText role="heading" variant={latest ? "heading" : "subheading"}>
            {latest ? formatHeight(t, latest.heightCm) : t("growth.noHeight")}
          </AppText>
          {change && (
            <AppText
              variant="label"
              color={change.differenceCm > 0 ? "primary" : "textSecondary"}
            >
              {formatHeightChange(t, change, today)}
            </AppText>
          )}
        </View>
        <IconButton
          icon="add-circle-outline"
          iconSize={28}
          variant="accent"
          label={t("growth.add")}
          onPress={onAdd}
        />
      </View>
      <HeightChart measurements={measurements} today={today} />
      {!change && (
        <AppText variant="bodySmall" color="textSecondary">
          {t(latest ? "growth.chart.singlePointHint" : "growth.noHeightHint")}
        </AppText>
      )}
    </Card>
  );
}
