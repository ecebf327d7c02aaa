import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CodeField } from "@/components/auth/CodeField";
import { ResendButton } from "@/components/auth/ResendButton";
import { SignInNotice } from "@/components/auth/SignInNotice";
import { StepIntro } from "@/components/auth/StepIntro";
import { TopBar } from "@/components/navigation/TopBar";
import { Button, Screen, ScreenContent } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { requestSignInCode } from "@/helpers/auth/requestSignInCode";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useCodeSignIn } from "@/hooks/auth/useCodeSignIn";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";

import type { SignInScreenProps } from "../types";

export function CodeScreen({
  navigation,
  route,
}: SignInScreenProps<"Code">): ReactNode {
  const { email, resendAt, wasSent, isResend } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const signIn = useCodeSignIn(email);
  const resendAction = useAsyncAction(async () => {
    const result = await requestSignInCode(services, { email, language });
    navigation.setParams({ ...result, isResend: true });
    if (result.wasSent) signIn.changeText("");
  });

  function getHint(): string {
    if (!wasSent) return t("auth.code.deliveries.rateLimited");
    return t(isResend ? "auth.code.deliveries.resent" : "auth.code.hint");
  }

  return (
    <Screen>
      <TopBar>
        <Button
          variant="text"
          size="compact"
          label={t("auth.code.changeAddress")}
          onPress={() => navigation.popTo("Email")}
        />
      </TopBar>
      <ScreenContent
        footer={
          <>
            <SignInNotice
              errorMessage={
                signIn.requestErrorMessage ?? resendAction.errorMessage
              }
            />
            {signIn.isComplete ? (
              <Button
                label={t("auth.code.action")}
                isLoading={signIn.isVerifying}
                onPress={signIn.submitCode}
              />
            ) : (
              <ResendButton
                key={resendAt}
                resendAt={resendAt}
                isLoading={resendAction.isRunning}
                onPress={resendAction.runAction}
              />
            )}
          </>
        }
      >
        <StepIntro
          pose={signIn.codeErrorMessage ? "concerned" : "thinking"}
          title={t("auth.code.title")}
          message={t("auth.code.message", { email: isolateLeftToRight(email) })}
          hasKeyboard
        />
        <CodeField
          code={signIn.code}
          hint={getHint()}
          errorMessage={signIn.codeErrorMessage}
          onChangeText={signIn.changeText}
        />
      </ScreenContent>
    </Screen>
  );
}
