import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { usePalette } from "@/theme";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { useInputBoxStyles } from "../inputBoxStyles";

import { styles } from "./styles";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder, and the name that screen readers announce. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  autoFocus?: boolean;
  /** Keeps the groups of a phone number in order in Arabic. */
  isLeftToRight?: boolean;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocusChange,
  autoFocus,
  isLeftToRight = false,
  trailing,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const palette = usePalette();
  const { direction, inputStartAlign } = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused]}>
      <Icon name="search" color="textSecondary" />
      <View style={styles.inputArea}>
        {/* A native placeholder ignores the line height, and clips Arabic. */}
        {value === "" && (
          <View aria-hidden style={styles.placeholder}>
            <AppText color="textSecondary" numberOfLines={1}>
              {label}
            </AppText>
          </View>
        )}
        <TextInput
          role="searchbox"
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          cursorColor={palette.primary}
          style={[
            boxStyles.input,
            { textAlign: inputStartAlign, writingDirection: direction },
            isLeftToRight && { writingDirection: "ltr" },
          ]}
        />
      </View>
      {value !== "" && (
        <View style={boxStyles.trailingButton}>
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t("common.clearSearch")}
            onPress={() => onChangeText("")}
          />
        </View>
      )}
      {trailing && <View style={boxStyles.trailingButton}>{trailing}</View>}
    </View>
  );
}
