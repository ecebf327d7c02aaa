import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { restoreLanguage } from "@/helpers/settings/language";
import { FONT_ASSETS } from "@/theme/fontAssets";

/** Returns true once the fonts and the language are ready for a first screen. */
export function useAppResources(): boolean {
  const { layoutDirection } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isLanguageReady, setIsLanguageReady] = useState(false);

  useEffect(() => {
    void restoreLanguage(layoutDirection).finally(() =>
      setIsLanguageReady(true)
    );
  }, [layoutDirection]);

  return isLanguageReady && (areFontsLoaded || fontError !== null);
}
