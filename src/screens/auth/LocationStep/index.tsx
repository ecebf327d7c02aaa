import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OnboardingScreen } from "@/components/auth/OnboardingScreen";
import { StepIntro } from "@/components/auth/StepIntro";
import { DeviceLocationNotice } from "@/components/profile/DeviceLocationNotice";
import { LocationCard } from "@/components/profile/LocationCard";
import { Button } from "@/components/ui";
import { useDeviceLocation } from "@/hooks/profile/useDeviceLocation";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { goToStep } from "@/store/auth/onboardingThunks";
import { selectLocation } from "@/store/profile/profileSlice";

export function LocationStepScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const location = useAppSelector(selectLocation);
  const deviceLocation = useDeviceLocation();
  const isDenied = deviceLocation.status === "denied";

  function goToNextStep(): void {
    void dispatch(goToStep("reminders"));
  }

  function openCitySearch(): void {
    navigation.navigate("LocationEditor");
  }

  const footer = location ? (
    <>
      <Button label={t("auth.onboarding.continue")} onPress={goToNextStep} />
      <Button
        variant="text"
        label={t("auth.onboarding.location.change")}
        onPress={openCitySearch}
      />
    </>
  ) : (
    <>
      <DeviceLocationNotice deviceLocation={deviceLocation} />
      <Button
        variant={isDenied ? "secondary" : "primary"}
        icon="locate"
        label={t("profile.location.useDevice")}
        isLoading={deviceLocation.isLocating}
        onPress={deviceLocation.requestLocation}
      />
      <Button
        variant={isDenied ? "primary" : "secondary"}
        icon="search"
        label={t("auth.onboarding.location.search")}
        onPress={openCitySearch}
      />
    </>
  );

  return (
    <OnboardingScreen
      step="location"
      headerAction={
        location
          ? undefined
          : { label: t("auth.onboarding.skip"), onPress: goToNextStep }
      }
      footer={footer}
    >
      <StepIntro
        artwork="location"
        title={t("auth.onboarding.location.title")}
        message={t("auth.onboarding.location.message")}
      />
      {location && <LocationCard location={location} />}
    </OnboardingScreen>
  );
}
