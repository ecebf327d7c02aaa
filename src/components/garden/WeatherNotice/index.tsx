import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectLocation } from "@/store/profile/profileSlice";
import { selectCurrentWeather } from "@/store/weather/weatherSelectors";
import { selectIsWeatherLoading } from "@/store/weather/weatherSlice";
import { getWeatherAdvice } from "@gharsa/domain";

/** Says why schedules ignore the weather, or warns of extreme weather. */
export function WeatherNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useAppSelector(selectLocation);
  const weather = useAppSelector(selectCurrentWeather);
  const isLoading = useAppSelector(selectIsWeatherLoading);

  if (!location) {
    return (
      <Notice
        tone="water"
        icon="location"
        message={t("garden.notices.noLocation")}
        action={{
          label: t("garden.notices.chooseCity"),
          onPress: () => navigation.navigate("LocationEditor"),
        }}
      />
    );
  }
  if (!weather) {
    return (
      !isLoading && (
        <Notice
          icon="partly-sunny-outline"
          message={t("garden.notices.weatherUnavailable")}
        />
      )
    );
  }

  const advice = getWeatherAdvice(weather);
  return (
    advice && (
      <Notice
        tone={advice === "cold" ? "water" : "warning"}
        icon="thermometer"
        message={t(`garden.notices.${advice}`)}
      />
    )
  );
}
