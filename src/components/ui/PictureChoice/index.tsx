import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Artwork, type ArtworkName } from "../Artwork";
import { Field } from "../Field";
import { MAX_SINGLE_ROW_TILES, PictureTile } from "../PictureTile";

import { styles } from "./styles";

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
  const isWrapped = options.length > MAX_SINGLE_ROW_TILES;

  return (
    <Field label={label} hint={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, isWrapped && styles.wrappedOptions]}
      >
        {options.map((option) => (
          <PictureTile
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            isWrapped={isWrapped}
            onPress={() => onChange(option.value)}
          >
            {typeof option.artwork === "string" ? (
              <Artwork
                name={option.artwork}
                size={options.length === MAX_SINGLE_ROW_TILES ? 54 : 68}
              />
            ) : (
              option.artwork
            )}
          </PictureTile>
        ))}
      </View>
    </Field>
  );
}
