import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Artwork, type ArtworkName } from "../Artwork";
import { Field } from "../Field";

import { useStyles } from "./styles";

const MAX_SINGLE_ROW_OPTIONS = 4;

interface PictureChoiceProps<Value extends string> {
  label: string;
  hint?: string;
  options: {
    value: Value;
    label: string;
    artwork: ArtworkName | ReactElement;
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PictureChoice<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: PictureChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const isWrapped = options.length > MAX_SINGLE_ROW_OPTIONS;

  return (
    <Field label={label} hint={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, isWrapped && styles.wrappedOptions]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <AppPressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isWrapped && styles.wrappedOption,
                isSelected && styles.selected,
              ]}
            >
              {typeof option.artwork === "string" ? (
                <Artwork
                  name={option.artwork}
                  size={options.length === MAX_SINGLE_ROW_OPTIONS ? 54 : 68}
                />
              ) : (
                option.artwork
              )}
              <AppText
                variant="caption"
                color={isSelected ? "primary" : "text"}
                isCentered
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </Field>
  );
}
