import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useState,
} from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, TextInput, View } from "react-native";

import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { getTextDirection } from "@/helpers/text/getTextDirection";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { SPACING, usePalette } from "@/theme";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { useInputBoxStyles } from "../inputBoxStyles";

import { useStyles } from "./styles";

/** The share of `lengthLimit` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;
/** Makes one line of text as tall a target as its box. */
const INPUT_HIT_SLOP = { top: SPACING.lg, bottom: SPACING.lg };

interface MessageInputProps extends PropsWithChildren {
  control: Control<{ text: string }>;
  /** The name that screen readers announce, and the default placeholder. */
  label: string;
  placeholder?: string;
  /** Drives the counter only: a longer paste is kept, and the schema refuses it. */
  lengthLimit: number;
  sendLabel: string;
  canSend: boolean;
  onSend: () => void;
  isDisabled?: boolean;
  /** Locks the text, and shows progress in place of the send button. */
  isSending?: boolean;
  ref?: Ref<TextInput>;
}

/** A growing input with a send button. `children` are round buttons at its start. */
export function MessageInput({
  control,
  label,
  placeholder = label,
  lengthLimit,
  sendLabel,
  canSend,
  onSend,
  isDisabled = false,
  isSending = false,
  ref,
  children,
}: MessageInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const palette = usePalette();
  const { direction } = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { value: text, onChange },
    fieldState,
  } = useController({ control, name: "text" });
  const errorMessage = getFieldErrorMessage(t, fieldState.error);
  const isNearLimit = text.length >= lengthLimit * COUNTER_THRESHOLD;
  const writingDirection = getTextDirection(text) ?? direction;
  const textAlign = writingDirection === "rtl" ? "right" : "left";
  useAnnouncement(errorMessage);

  return (
    <>
      <View
        style={[
          boxStyles.box,
          styles.box,
          isDisabled && styles.disabledBox,
          isFocused && boxStyles.focused,
          fieldState.invalid && boxStyles.invalid,
        ]}
      >
        <View style={styles.buttons}>{children}</View>
        <TextInput
          multiline
          ref={ref}
          hitSlop={INPUT_HIT_SLOP}
          aria-label={label}
          editable={!isDisabled && !isSending}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={placeholder}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.primary}
          style={[
            boxStyles.input,
            styles.input,
            { writingDirection, textAlign },
          ]}
        />
        {isSending ? (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={palette.primary}
            style={styles.progress}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={sendLabel}
            isDisabled={!canSend}
            onPress={onSend}
          />
        )}
      </View>
      {(isNearLimit || fieldState.invalid) && (
        <View style={styles.footnote}>
          <AppText variant="caption" color="error" style={styles.error}>
            {errorMessage}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${text.length}/${lengthLimit}`}
          </AppText>
        </View>
      )}
    </>
  );
}
