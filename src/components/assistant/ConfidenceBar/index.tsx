import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, ProgressBar } from "@/components/ui";

import { styles } from "./styles";

interface ConfidenceBarProps {
  label: string;
  confidence: number;
}

export function ConfidenceBar({
  label,
  confidence,
}: ConfidenceBarProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${Math.round(confidence * 100)}%`}</AppText>
      </View>
      <ProgressBar fraction={confidence} />
    </View>
  );
}
