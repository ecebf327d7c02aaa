import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon, TONE_COLORS } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectActivePlants,
  selectStreakDays,
} from "@/store/garden/gardenSelectors";
import { selectCareDays } from "@/store/garden/gardenSlice";
import { usePalette } from "@/theme";

import { useStyles } from "./styles";

const STATISTICS = [
  { name: "plants", icon: "leaf", tone: "primary" },
  { name: "careDays", icon: "water", tone: "water" },
  { name: "streak", icon: "flame", tone: "warning" },
] as const;

export function GardenStatistics(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const values = {
    plants: useAppSelector(selectActivePlants).length,
    careDays: useAppSelector(selectCareDays).length,
    streak: useAppSelector(selectStreakDays),
  };

  return (
    <View style={styles.statistics}>
      {STATISTICS.map(({ name, icon, tone }) => {
        const label = t(`profile.statistics.${name}`);
        const { background, content } = TONE_COLORS[tone];

        return (
          <View
            key={name}
            accessible
            aria-label={`${label}: ${values[name]}`}
            style={[styles.statistic, { backgroundColor: palette[background] }]}
          >
            <View style={styles.statisticValue}>
              <Icon name={icon} size={16} color={content} />
              <AppText variant="heading" color={content}>
                {values[name]}
              </AppText>
            </View>
            <AppText variant="caption" color={content}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
