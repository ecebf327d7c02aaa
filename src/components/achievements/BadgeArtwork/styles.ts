import { createStylesHook, RADII } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  image: { flex: 1 },
  lockedImage: { opacity: 0.45 },
  lock: {
    position: "absolute",
    bottom: 0,
    end: 0,
    width: "38%",
    height: "38%",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceVariant,
  },
}));
