import {
  CARD_SHADOW,
  createStylesHook,
  MIN_TOUCH_TARGET,
  RADII,
} from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  surface: { backgroundColor: palette.surface, boxShadow: CARD_SHADOW },
  plain: {},
  accent: {},
  onDark: {},
  primary: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.primaryContainer },
  water: { backgroundColor: palette.water },
  waterSecondary: { backgroundColor: palette.waterContainer },
  disabled: { opacity: 0.45 },
}));
