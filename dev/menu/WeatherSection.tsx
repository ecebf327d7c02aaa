import type { ReactNode } from "react";

import { Button, ChipGroup, Field } from "@/components/ui";
import { selectLocation } from "@/store/profile/profileSlice";
import { fetchWeather } from "@/store/weather/weatherThunks";

import { WEATHER_PRESETS } from "../fakes/weatherPresets";

import type { DevSectionProps } from "./types";

export function WeatherSection({
  store,
  callDevFunction,
  runCommand,
}: DevSectionProps): ReactNode {
  const location = store && selectLocation(store.getState());
  if (!location)
    return <Field label="Weather" hint="Sign in and choose a city first" />;

  return (
    <Field label="Weather">
      <ChipGroup>
        {Object.values(WEATHER_PRESETS).map(({ label, weather }) => (
          <Button
            key={label}
            variant="waterSecondary"
            size="compact"
            label={label}
            onPress={() =>
              runCommand(async () => {
                await callDevFunction("devSetWeather", {
                  lat: location.lat,
                  lon: location.lon,
                  weather,
                });
                await store.dispatch(fetchWeather());
              })
            }
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
