import type { PropsWithChildren, ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { MIN_TOUCH_TARGET, usePalette } from "@/theme";
import { MAX_QUESTION_LENGTH } from "@gharsa/domain";

import { useStyles } from "./styles";

const MAX_INPUT_HEIGHT = 124;
const COUNTER_MIN_LENGTH = 0.8 * MAX_QUESTION_LENGTH;

interface MessageInputProps extends PropsWithChildren {
  control: Control<{ text: string }>;
  placeholder: string;
  isEditable: boolean;
  canSend: boolean;
  onAttach: () => void;
  onSend: () => void;
}

/** `children` are round buttons beside the camera's. */
export function MessageInput({
  control,
  placeholder,
  isEditable,
  canSend,
  onAttach,
  onSend,
  children,
}: MessageInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { inputStartAlign } = useLayoutDirection();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "text" });
  const errorMessage = getFieldErrorMessage(t, fieldState.error);
  const { fontScale } = useWindowDimensions();
  // A placeholder that wraps must not make the empty input taller.
  const maxHeight =
    value === "" ? MIN_TOUCH_TARGET * fontScale : MAX_INPUT_HEIGHT;
  useAnnouncement(errorMessage);

  return (
    <>
      <View
        style={[
          styles.inputBox,
          !isEditable && styles.disabledInputBox,
          fieldState.invalid && styles.invalidInputBox,
        ]}
      >
        <IconButton
          icon="camera-outline"
          iconSize={24}
          variant="accent"
          label={t("photos.add")}
          isDisabled={!isEditable}
          onPress={onAttach}
        />
        {children}
        <TextInput
          multiline
          aria-label={t("assistant.inputLabel")}
          editable={isEditable}
          value={value}
          onChangeText={onChange}
          placeholder={placeholder}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.primary}
          style={[styles.input, { maxHeight, textAlign: inputStartAlign }]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t("assistant.send")}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
      {value.length >= COUNTER_MIN_LENGTH && (
        <View style={styles.counterRow}>
          <AppText variant="caption" color="error" style={styles.fill}>
            {errorMessage}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${value.length}/${MAX_QUESTION_LENGTH}`}</AppText>
        </View>
      )}
    </>
  );
}
