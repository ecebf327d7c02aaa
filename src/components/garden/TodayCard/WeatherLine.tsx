import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon, type IconName } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectLocation } from "@/store/profile/profileSlice";
import { selectCurrentWeather } from "@/store/weather/weatherSelectors";
import { selectIsWeatherLoading } from "@/store/weather/weatherSlice";
import {
  getLocalizedField,
  getWeatherConditions,
  MIN_RAIN_MM,
  type WeatherSnapshot,
} from "@gharsa/domain";

import { useStyles } from "./styles";

function describeWeather(
  t: TFunction,
  weather: WeatherSnapshot
): { icon: IconName; text: string } {
  const conditions = getWeatherConditions(weather);

  if (weather.rainNext24mm >= MIN_RAIN_MM) {
    return {
      icon: "rainy",
      text: t("garden.weather.rainExpected", {
        mm: Math.round(weather.rainNext24mm),
      }),
    };
  }
  if (weather.rainLast24mm >= MIN_RAIN_MM) {
    return {
      icon: "rainy",
      text: t("garden.weather.rained", {
        mm: Math.round(weather.rainLast24mm),
      }),
    };
  }
  if (conditions.includes("hot")) {
    return {
      icon: "sunny",
      text: t(
        conditions.includes("humid")
          ? "garden.weather.hotAndHumid"
          : "garden.weather.hot"
      ),
    };
  }
  if (conditions.includes("cold"))
    return { icon: "snow", text: t("garden.weather.cold") };
  if (conditions.includes("humid"))
    return { icon: "cloudy", text: t("garden.weather.humid") };
  return { icon: "partly-sunny", text: t("garden.weather.mild") };
}

export function WeatherLine(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const location = useAppSelector(selectLocation);
  const weather = useAppSelector(selectCurrentWeather);
  const isLoading = useAppSelector(selectIsWeatherLoading);

  if (!weather || !location) {
    return (
      isLoading && (
        <AppText variant="caption" color="onHero">
          {t("garden.weather.loading")}
        </AppText>
      )
    );
  }

  const { icon, text } = describeWeather(t, weather);
  const cityName = getLocalizedField(location, "cityName", language) ?? "";

  return (
    <View style={styles.weather}>
      <Icon
        name={icon}
        size={16}
        color={icon === "sunny" ? "heroSun" : "onHero"}
      />
      <AppText variant="caption" color="onHero" style={styles.weatherText}>
        {`${cityName} ${Math.round(weather.maxTempC)}° · ${text}`.trim()}
      </AppText>
    </View>
  );
}
