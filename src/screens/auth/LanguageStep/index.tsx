import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OnboardingScreen } from "@/components/auth/OnboardingScreen";
import { StepIntro } from "@/components/auth/StepIntro";
import { Button, Notice, RadioList } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { LANGUAGE_OPTIONS } from "@/i18n/languageOptions";
import { finishLanguageStep } from "@/store/auth/onboardingThunks";
import { selectProfile } from "@/store/profile/profileSlice";
import type { Language } from "@gharsa/domain";

export function LanguageStepScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const profile = useAppSelector(selectProfile);
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const language = selectedLanguage ?? profile.language ?? currentLanguage;
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(finishLanguageStep(language))
  );

  return (
    <OnboardingScreen
      step="language"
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
        title={t("auth.onboarding.language.title")}
        message={t("auth.onboarding.language.message")}
      />
      {language !== currentLanguage && (
        <Notice message={t("profile.language.restartNotice")} />
      )}
      <RadioList
        label={t("profile.language.title")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setSelectedLanguage}
      />
    </OnboardingScreen>
  );
}
