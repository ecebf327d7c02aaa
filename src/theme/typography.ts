export const FONT_FAMILIES = {
  regular: "ReadexPro_400Regular",
  medium: "ReadexPro_500Medium",
  semiBold: "ReadexPro_600SemiBold",
};

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 28 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16 },
  bodyStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  labelStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14 },
  bodySmall: { fontFamily: FONT_FAMILIES.regular, fontSize: 14 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13 },
  micro: { fontFamily: FONT_FAMILIES.medium, fontSize: 11 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Arabic letters and diacritics are clipped at the Latin line height. */
export const LINE_HEIGHT_RATIOS = { ltr: 1.35, rtl: 1.6 };

/** Limits text scaling in cells that cannot grow, such as a day of the week. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
