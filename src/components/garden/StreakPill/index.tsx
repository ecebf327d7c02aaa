import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable, AppText, Icon } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectStreakDays } from "@/store/garden/gardenSelectors";

import { useStyles } from "./styles";

export function StreakPill(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const streakDays = useAppSelector(selectStreakDays);

  return (
    <AppPressable
      aria-label={t("garden.streak", { count: streakDays })}
      accessibilityHint={t("achievements.openHint")}
      onPress={() => navigation.navigate("Achievements")}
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
    </AppPressable>
  );
}
