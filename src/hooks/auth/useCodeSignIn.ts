import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { parseCodeInput } from "@/helpers/auth/parseCodeInput";
import { BackendError } from "@/helpers/errors/BackendError";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { SIGN_IN_CODE_DIGITS } from "@gharsa/domain";

const REFUSAL_CODES = ["codeWrong", "codeExpired", "codeLocked"];

interface CodeSignIn {
  code: string;
  isComplete: boolean;
  isVerifying: boolean;
  /** What is wrong with the code itself. */
  codeErrorMessage: string | undefined;
  /** Why the code could not be checked. The code is kept for a retry. */
  requestErrorMessage: string | undefined;
  /** Submits the code once it is complete. */
  changeText: (text: string) => void;
  submitCode: () => void;
}

function isCodeRefusal(error: unknown): boolean {
  return (
    error instanceof BackendError && REFUSAL_CODES.includes(error.details.code)
  );
}

export function useCodeSignIn(email: string): CodeSignIn {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [code, setCode] = useState("");
  const [codeErrorMessage, setCodeErrorMessage] = useState<string>();
  // A code is single-use, so the retry of a failed `signIn` reuses its token.
  const verificationRef = useRef<{ token: string }>(null);

  const signInAction = useAsyncAction(async (completeCode: string) => {
    try {
      verificationRef.current ??= await backend.callFunction("verifyCode", {
        email,
        code: completeCode,
      });
      await backend.auth.signIn(verificationRef.current.token);
    } catch (error) {
      if (!isCodeRefusal(error)) throw error;
      setCode("");
      setCodeErrorMessage(getErrorMessage(t, error));
    }
  });

  function changeText(text: string): void {
    // Making the field read-only instead would close the keyboard.
    if (signInAction.isRunning) return;

    const nextCode = parseCodeInput(text, code);
    setCode(nextCode);
    setCodeErrorMessage(undefined);
    signInAction.clearError();
    if (nextCode.length === SIGN_IN_CODE_DIGITS)
      void signInAction.runAction(nextCode);
  }

  return {
    code,
    isComplete: code.length === SIGN_IN_CODE_DIGITS,
    isVerifying: signInAction.isRunning,
    codeErrorMessage,
    requestErrorMessage: signInAction.errorMessage,
    changeText,
    submitCode: () => signInAction.runAction(code),
  };
}
