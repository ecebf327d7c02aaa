import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OnboardingScreen } from "@/components/auth/OnboardingScreen";
import { StepIntro } from "@/components/auth/StepIntro";
import { NameField } from "@/components/profile/NameField";
import { Button, Notice } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useNameForm } from "@/hooks/profile/useNameForm";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { goToStep } from "@/store/auth/onboardingThunks";
import { selectAccount } from "@/store/profile/profileSlice";
import { updateProfile } from "@/store/profile/profileThunks";

export function NameStepScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const { email } = useAppSelector(selectAccount);
  const { control, handleSubmit } = useNameForm();
  const { runAction, isRunning, errorMessage } = useAsyncAction(
    handleSubmit(async (values) => {
      await dispatch(updateProfile(values));
      await dispatch(goToStep("language"));
    })
  );

  return (
    <OnboardingScreen
      step="name"
      headerAction={{
        label: t("auth.onboarding.name.signOut"),
        onPress: () => backend.auth.signOut(),
      }}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={t("auth.onboarding.continue")}
            isLoading={isRunning}
            onPress={runAction}
          />
        </>
      }
    >
      <StepIntro
        pose="happy"
        title={t("auth.onboarding.name.title")}
        message={t("auth.onboarding.name.message")}
        hasKeyboard
      />
      <NameField
        control={control}
        hint={t("auth.onboarding.name.hint", {
          email: isolateLeftToRight(email),
        })}
        onSubmitEditing={() => runAction()}
      />
    </OnboardingScreen>
  );
}
