import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, TextInput, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { AcceptRulesButton } from "@/components/community/AcceptRulesButton";
import { CommunityRules } from "@/components/community/CommunityRules";
import { DiscardGuard } from "@/components/navigation/DiscardGuard";
import {
  AppPressable,
  AppText,
  BottomSheet,
  Icon,
  Notice,
  OfflineNotice,
} from "@/components/ui";
import { useInputBoxStyles } from "@/components/ui/inputBoxStyles";
import { getTextDirection } from "@/helpers/community/getTextDirection";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { useCommentForm } from "@/hooks/community/useCommentForm";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { SPACING, usePalette } from "@/theme";
import { MAX_COMMENT_LENGTH } from "@gharsa/domain";

import { useStyles } from "./styles";

const COUNTER_MIN_LENGTH = 0.8 * MAX_COMMENT_LENGTH;

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export function CommentComposer({
  postId,
  inputRef,
  onSent,
}: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const palette = usePalette();
  const tabBarHeight = useBottomTabBarHeight();
  const { direction } = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);
  const form = useCommentForm(postId, onSent);
  const {
    field: { value: text, onChange },
    fieldState,
  } = useController({ control: form.control, name: "text" });
  const errorMessage =
    getFieldErrorMessage(t, fieldState.error) ?? form.errorMessage;
  const textAlign =
    (getTextDirection(text) ?? direction) === "rtl" ? "right" : "left";

  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight }}>
      <View style={styles.composer}>
        {errorMessage ? (
          <Notice tone="error" message={errorMessage} />
        ) : (
          <OfflineNotice message={t("community.comment.offline")} />
        )}
        {text.length >= COUNTER_MIN_LENGTH && (
          <AppText variant="caption" color="textSecondary">
            {`${text.length}/${MAX_COMMENT_LENGTH}`}
          </AppText>
        )}
        <View style={styles.inputRow}>
          <View
            style={[
              boxStyles.box,
              styles.inputBox,
              isFocused && boxStyles.focused,
              fieldState.invalid && boxStyles.invalid,
            ]}
          >
            <TextInput
              multiline
              ref={inputRef}
              hitSlop={SPACING.lg}
              aria-label={t("community.comment.label")}
              placeholder={t("community.comment.label")}
              placeholderTextColor={palette.textSecondary}
              cursorColor={palette.primary}
              readOnly={form.isSending}
              value={text}
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[boxStyles.input, styles.input, { textAlign }]}
            />
          </View>
          <AppPressable
            aria-label={t("community.comment.send")}
            aria-busy={form.isSending}
            onPress={() => form.sendComment()}
            style={styles.sendButton}
          >
            {form.isSending ? (
              <ActivityIndicator color={palette.onPrimary} />
            ) : (
              <Icon name="arrow-up" size={22} color="onPrimary" />
            )}
          </AppPressable>
        </View>
      </View>
      <DiscardGuard hasUnsavedEdits={text.trim() !== ""} />
      {form.areRulesRequired && (
        <BottomSheet
          title={t("community.rules.title")}
          onClose={form.dismissRules}
          footer={
            <AcceptRulesButton
              onAccepted={() => {
                form.dismissRules();
                void form.sendComment();
              }}
            />
          }
        >
          <CommunityRules />
        </BottomSheet>
      )}
    </KeyboardStickyView>
  );
}
