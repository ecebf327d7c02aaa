import { DARK_PALETTE, LIGHT_PALETTE } from "./colors";

const TEXT_PAIRS = [
  ["text", "background"],
  ["text", "surface"],
  ["text", "surfaceRaised"],
  ["text", "warningContainer"],
  ["textSecondary", "background"],
  ["textSecondary", "surface"],
  ["textSecondary", "surfaceVariant"],
  ["textSecondary", "primaryContainer"],
  ["textSecondary", "waterContainer"],
  ["primary", "background"],
  ["primary", "primaryContainer"],
  ["onPrimary", "primary"],
  ["onPrimary", "water"],
  ["onPrimary", "error"],
  ["onHero", "heroBackground"],
  ["onHero", "heroSurface"],
  ["onHero", "toastBackground"],
  ["heroBackground", "heroHighlight"],
  ["heroHighlight", "toastBackground"],
  ["water", "surface"],
  ["water", "waterContainer"],
  ["warning", "warningContainer"],
  ["error", "background"],
  ["error", "errorContainer"],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette", (_name, palette) => {
  it.each(TEXT_PAIRS)(
    "gives %s on %s a contrast of at least 4.5:1",
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background])
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});
