import Ionicons from "@expo/vector-icons/Ionicons";
import { ReadexPro_400Regular } from "@expo-google-fonts/readex-pro/400Regular";
import { ReadexPro_500Medium } from "@expo-google-fonts/readex-pro/500Medium";
import { ReadexPro_600SemiBold } from "@expo-google-fonts/readex-pro/600SemiBold";
import type { FontSource } from "expo-font";

import { FONT_FAMILIES } from "./typography";

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: ReadexPro_400Regular,
  [FONT_FAMILIES.medium]: ReadexPro_500Medium,
  [FONT_FAMILIES.semiBold]: ReadexPro_600SemiBold,
};
