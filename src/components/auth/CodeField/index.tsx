import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText, Field } from "@/components/ui";
import { useInputBoxStyles } from "@/components/ui/inputBoxStyles";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import { SIGN_IN_CODE_DIGITS } from "@gharsa/domain";

import { styles } from "./styles";

interface CodeFieldProps {
  code: string;
  hint: string;
  errorMessage: string | undefined;
  /** Receives the raw text. A `maxLength` would truncate a pasted "123 456". */
  onChangeText: (text: string) => void;
}

/** One invisible input over a box for each digit, always left to right. */
export function CodeField({
  code,
  hint,
  errorMessage,
  onChangeText,
}: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputBoxStyles = useInputBoxStyles();
  const { isRtl } = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={t("auth.code.label")} hint={hint} errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={[styles.boxes, isRtl && styles.reversedBoxes]}>
          {Array.from({ length: SIGN_IN_CODE_DIGITS }, (_value, index) => (
            <View
              key={index}
              style={[
                inputBoxStyles.box,
                styles.box,
                isFocused && index === code.length && inputBoxStyles.focused,
                errorMessage !== undefined && inputBoxStyles.invalid,
              ]}
            >
              <AppText
                variant="title"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("auth.code.label")}
          value={code}
          selection={{ start: code.length, end: code.length }}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}
