import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import { createComment } from "@/store/community/postThunks";
import { commentFormSchema } from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { useAsyncAction } from "../ui/useAsyncAction";
import { useAppDispatch } from "../useAppStore";

import { useRequestId } from "./useRequestId";

interface CommentForm {
  control: Control<{ text: string }>;
  sendComment: () => Promise<void>;
  isSending: boolean;
  errorMessage: string | undefined;
  /** The server refused the comment until the community rules are accepted. */
  areRulesRequired: boolean;
  dismissRules: () => void;
}

export function useCommentForm(
  postId: string,
  onSent: () => void
): CommentForm {
  const dispatch = useAppDispatch();
  const sendWithRequestId = useRequestId();
  const [areRulesRequired, setAreRulesRequired] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { text: "" },
  });

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    let isSent = false;
    try {
      await handleSubmit(async ({ text }) => {
        Keyboard.dismiss();
        await sendWithRequestId(text, (commentId) =>
          dispatch(createComment({ postId, commentId, text }))
        );
        isSent = true;
      })();
    } catch (error) {
      if (!hasErrorCode(error, "rulesNotAccepted")) throw error;
      setAreRulesRequired(true);
    }
    if (!isSent) return;

    // Inside `handleSubmit`, a reset would leave the form marked as submitted.
    reset();
    onSent();
  });

  return {
    control,
    sendComment: runAction,
    isSending: isRunning,
    errorMessage,
    areRulesRequired,
    dismissRules: () => setAreRulesRequired(false),
  };
}
