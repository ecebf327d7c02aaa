import type { ReactNode } from "react";
import { View } from "react-native";

import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";

import { useStyles } from "./styles";

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a value in a form. */
  role?: "tab" | "radio";
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = "radio",
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role={role}
            aria-selected={role === "tab" ? isSelected : undefined}
            aria-checked={role === "radio" ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? "text" : "textSecondary"}
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
