import type { FontSource } from "expo-font";

import { Ionicons } from "./ionicons";
import { FONT_FAMILIES } from "./typography";

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require("@assets/fonts/ReadexPro_400Regular.ttf"),
  [FONT_FAMILIES.medium]: require("@assets/fonts/ReadexPro_500Medium.ttf"),
  [FONT_FAMILIES.semiBold]: require("@assets/fonts/ReadexPro_600SemiBold.ttf"),
};
