import { useFocusEffect } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";

import { Button, IconButton, Screen, ScreenContent } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { goToStep, type OnboardingStep } from "@/store/auth/onboardingThunks";

import { useStyles } from "./styles";

const STEPS: OnboardingStep[] = ["name", "language", "location", "reminders"];

interface OnboardingScreenProps extends PropsWithChildren {
  step: OnboardingStep;
  headerAction?: { label: string; onPress: () => void };
  footer: ReactNode;
}

/** The frame of an onboarding step: its progress, and the way back. */
export function OnboardingScreen({
  step,
  headerAction,
  footer,
  children,
}: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];

  // The stack holds the current step only, so Android's back would exit.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !previousStep) return undefined;
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          void dispatch(goToStep(previousStep));
          return true;
        }
      );
      return () => subscription.remove();
    }, [previousStep, dispatch])
  );

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.headerStart}>
          {previousStep && (
            <IconButton
              icon="chevron-back"
              label={t("common.back")}
              onPress={() => dispatch(goToStep(previousStep))}
            />
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={t("auth.onboarding.progress", {
            stepNumber: stepIndex + 1,
            stepCount: STEPS.length,
          })}
          style={styles.indicator}
        >
          {STEPS.map((name, index) => (
            <View
              key={name}
              style={[
                styles.segment,
                index <= stepIndex && styles.reachedSegment,
              ]}
            />
          ))}
        </View>
        <View style={styles.headerEnd}>
          {headerAction && (
            <Button
              variant="text"
              size="compact"
              style={styles.headerAction}
              {...headerAction}
            />
          )}
        </View>
      </View>
      <ScreenContent footer={footer}>{children}</ScreenContent>
    </Screen>
  );
}
