import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SignInNotice } from "@/components/auth/SignInNotice";
import { StepIntro } from "@/components/auth/StepIntro";
import { TopBar } from "@/components/navigation/TopBar";
import { Button, Screen, ScreenContent, TextField } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { requestSignInCode } from "@/helpers/auth/requestSignInCode";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { callableRequestSchemas } from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import type { SignInScreenProps } from "../types";

export function EmailScreen({
  navigation,
}: SignInScreenProps<"Email">): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableRequestSchemas.requestCode),
    defaultValues: { email: "", language },
  });
  const { runAction, isRunning, errorMessage } = useAsyncAction(
    handleSubmit(async (request) => {
      const result = await requestSignInCode(services, request);
      navigation.navigate("Code", { ...result, email: request.email });
    })
  );

  return (
    <Screen>
      <TopBar>
        <Button
          variant="text"
          size="compact"
          label={t("account.privacy.title")}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </TopBar>
      <ScreenContent
        footer={
          <>
            <SignInNotice errorMessage={errorMessage} />
            <Button
              label={t("auth.email.action")}
              isLoading={isRunning}
              onPress={runAction}
            />
          </>
        }
      >
        <StepIntro
          title={t("auth.email.title")}
          message={t("auth.email.message")}
          hasKeyboard
        />
        <TextField
          control={control}
          name="email"
          label={t("auth.email.label")}
          hint={t("auth.email.hint")}
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={() => runAction()}
          isLeftToRight
          autoFocus
        />
      </ScreenContent>
    </Screen>
  );
}
