import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OnboardingScreen } from "@/components/auth/OnboardingScreen";
import { ReminderPreview } from "@/components/auth/ReminderPreview";
import { StepIntro } from "@/components/auth/StepIntro";
import { PermissionNotice } from "@/components/profile/PermissionNotice";
import { Button, Notice } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import {
  finishWithoutReminders,
  finishWithReminders,
  goToStep,
} from "@/store/auth/onboardingThunks";
import { selectNotificationPermission } from "@/store/device/deviceSlice";

export function RemindersStepScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(selectNotificationPermission) === "denied";
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(finishWithReminders())
  );
  const skipAction = {
    label: t("auth.onboarding.skip"),
    onPress: () => dispatch(finishWithoutReminders()),
  };

  const footer = isDenied ? (
    <>
      <PermissionNotice
        icon="notifications-off-outline"
        message={t("profile.reminders.denied")}
      />
      <Button
        label={t("auth.onboarding.reminders.finish")}
        onPress={() => dispatch(goToStep("done"))}
      />
    </>
  ) : (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        icon="notifications"
        label={t("auth.onboarding.reminders.action")}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );

  return (
    <OnboardingScreen
      step="reminders"
      headerAction={isDenied ? undefined : skipAction}
      footer={footer}
    >
      <StepIntro
        artwork="reminders"
        title={t("auth.onboarding.reminders.title")}
        message={t("auth.onboarding.reminders.message")}
      />
      {!isDenied && <ReminderPreview />}
    </OnboardingScreen>
  );
}
