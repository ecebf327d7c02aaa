import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { usePalette } from "@/theme";

import { AppText } from "../AppText";
import { Field } from "../Field";
import { useInputBoxStyles } from "../inputBoxStyles";

/** The share of `lengthLimit` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  "value" | "onChangeText" | "maxLength" | "style"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** A unit, shown after the text. */
  suffix?: string;
  /** Drives the counter only: a longer paste is kept, and the schema refuses it. */
  lengthLimit?: number;
  isOptional?: boolean;
  /** For e-mail addresses and phone numbers, in either language. */
  isLeftToRight?: boolean;
  /** For Arabic text, in either language. */
  isRightToLeft?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  lengthLimit,
  isOptional = false,
  isLeftToRight = false,
  isRightToLeft = false,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const styles = useInputBoxStyles();
  const palette = usePalette();
  const { direction, inputStartAlign } = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value;

  function getAnnotation(): string | undefined {
    if (lengthLimit && text.length >= lengthLimit * COUNTER_THRESHOLD) {
      return `${text.length}/${lengthLimit}`;
    }
    return isOptional ? t("common.optional") : undefined;
  }

  return (
    <Field
      label={label}
      annotation={getAnnotation()}
      hint={hint}
      errorMessage={getFieldErrorMessage(t, fieldState.error)}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.primary}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { textAlign: isLeftToRight ? "left" : inputStartAlign },
            // An empty field has no text from which to infer a direction.
            text === "" && !isLeftToRight && { writingDirection: direction },
            isRightToLeft && { textAlign: "right", writingDirection: "rtl" },
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText color="textSecondary">{suffix}</AppText>
        )}
      </View>
    </Field>
  );
}
