import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { AppText } from "../AppText";

import { styles } from "./styles";

interface FieldProps extends PropsWithChildren {
  label: string;
  /** Shown at the end of the label's line. */
  annotation?: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and the hint or error under it. */
export function Field({
  label,
  annotation,
  hint,
  errorMessage,
  children,
}: FieldProps): ReactNode {
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {annotation !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {annotation}
          </AppText>
        )}
      </View>
      {children}
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color={errorMessage ? "error" : "textSecondary"}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}
