import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectStreakDays } from "@/store/garden/gardenSelectors";

import { useStyles } from "./styles";

export function StreakPill(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const streakDays = useAppSelector(selectStreakDays);

  return (
    <View
      accessible
      aria-label={t("garden.streak", { count: streakDays })}
      style={styles.pill}
    >
      <Icon
        name={streakDays > 0 ? "flame" : "flame-outline"}
        size={18}
        color="warning"
      />
      <AppText variant="labelStrong" color="warning">
        {streakDays}
      </AppText>
    </View>
  );
}
