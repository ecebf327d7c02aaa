import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Rayhan, Skeleton } from "@/components/ui";

import { styles } from "./styles";

export function ThinkingIndicator(): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("assistant.thinking")}
      style={styles.row}
    >
      <Rayhan pose="thinking" size={56} />
      <View style={styles.lines}>
        <AppText variant="label" color="textSecondary">
          {t("assistant.thinking")}
        </AppText>
        <Skeleton height={8} />
        <Skeleton height={8} width="60%" />
      </View>
    </View>
  );
}
