import createIconSet from "@expo/vector-icons/createIconSet";

import glyphMap from "@assets/fonts/Ionicons.json";

/** Has only the icons in use. Run `npm run fonts` after naming another. */
export const Ionicons = createIconSet(
  glyphMap,
  "ionicons",
  require("@assets/fonts/Ionicons.ttf")
);
