import type { ReactNode, Ref } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { AcceptRulesButton } from "@/components/community/AcceptRulesButton";
import { CommunityRules } from "@/components/community/CommunityRules";
import { DiscardGuard } from "@/components/navigation/DiscardGuard";
import {
  BottomSheet,
  MessageInput,
  Notice,
  OfflineNotice,
} from "@/components/ui";
import { useCommentForm } from "@/hooks/community/useCommentForm";
import { cleanText, MAX_COMMENT_LENGTH } from "@gharsa/domain";

import { styles } from "./styles";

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
  const form = useCommentForm(postId, onSent);
  const text = useWatch({ control: form.control, name: "text" });
  const hasText = cleanText(text) !== "";

  return (
    <>
      <View style={styles.composer}>
        {form.errorMessage ? (
          <Notice tone="error" message={form.errorMessage} />
        ) : (
          <OfflineNotice message={t("community.comment.offline")} />
        )}
        <MessageInput
          ref={inputRef}
          control={form.control}
          label={t("community.comment.label")}
          lengthLimit={MAX_COMMENT_LENGTH}
          sendLabel={t("community.comment.send")}
          canSend={hasText}
          isSending={form.isSending}
          onSend={form.sendComment}
        />
      </View>
      <DiscardGuard hasUnsavedEdits={hasText} />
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
    </>
  );
}
