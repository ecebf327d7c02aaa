import type { DevWeather } from "../functions/contracts";

const MILD: DevWeather = {
  maxTempC: 26,
  meanHumidity: 45,
  rainLast24mm: 0,
  rainNext24mm: 0,
};

export const WEATHER_PRESETS = {
  mild: { label: "Mild", weather: MILD },
  hot: { label: "Hot", weather: { ...MILD, maxTempC: 34, meanHumidity: 30 } },
  heatWave: {
    label: "Heat wave",
    weather: { ...MILD, maxTempC: 42, meanHumidity: 15 },
  },
  humid: { label: "Humid", weather: { ...MILD, meanHumidity: 85 } },
  cold: { label: "Cold", weather: { ...MILD, maxTempC: 6 } },
  rained: { label: "Rained 6 mm", weather: { ...MILD, rainLast24mm: 6 } },
  forecast: { label: "Forecast 8 mm", weather: { ...MILD, rainNext24mm: 8 } },
  unavailable: { label: "Unavailable", weather: null },
} satisfies Record<string, { label: string; weather: DevWeather | null }>;
