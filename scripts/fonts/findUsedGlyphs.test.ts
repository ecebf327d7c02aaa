import shippedGlyphMap from "@assets/fonts/Ionicons.json";

import { findUsedGlyphs } from "./findUsedGlyphs";

// The type checker reports the opposite case, an icon without a glyph.
it("finds every shipped glyph in src (update with `npm run fonts`)", () => {
  expect(findUsedGlyphs("src")).toMatchObject(shippedGlyphMap);
});

it("leaves out an icon that src does not name", () => {
  expect(findUsedGlyphs("src")).not.toHaveProperty("logo-github");
});
