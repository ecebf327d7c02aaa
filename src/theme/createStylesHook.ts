import { StyleSheet, useColorScheme } from "react-native";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./colors";

/** Builds a light and a dark style sheet once; the hook selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));

  return function useStyles() {
    return useColorScheme() === "dark" ? darkStyles : lightStyles;
  };
}
