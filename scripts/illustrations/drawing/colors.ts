/** A six-digit hex colour such as "#55A86B". */
export type Color = string;

/** Foliage colours from the back of a plant (darkest) to its front. */
export type Palette = readonly [Color, Color, Color, Color];

/** An index into a Palette. */
export type Tone = 0 | 1 | 2 | 3;

export const PALETTES = {
  deep: ["#226E48", "#2B8052", "#3A945E", "#55A86B"],
  green: ["#27784D", "#35915C", "#55A86B", "#7FC07F"],
  fresh: ["#3B904E", "#55A753", "#78BC60", "#9DD078"],
  lime: ["#62A845", "#80BC50", "#A0CF66", "#C2E288"],
  olive: ["#55794F", "#6D915F", "#8AA977", "#AAC197"],
  silver: ["#5A866E", "#719D82", "#8CB398", "#AAC8AF"],
  blue: ["#37806A", "#4A997C", "#68B494", "#8CCBAC"],
  steel: ["#477F85", "#5E989B", "#7BB0AF", "#9CC7C1"],
  purple: ["#5F3479", "#743D8B", "#89489B", "#A05AAC"],
  wine: ["#802445", "#962A4D", "#AD3156", "#C43C62"],
  flame: ["#2A7049", "#A5352F", "#3D8A4C", "#DC6A2E"],
} satisfies Record<string, Palette>;

export const COLORS = {
  white: "#FFFDF6",
  cream: "#F7EBC8",
  yellow: "#F8CE3C",
  gold: "#F5B02A",
  orange: "#F38B2B",
  red: "#E2483A",
  crimson: "#B92845",
  pink: "#F27FA5",
  blush: "#F9BCD0",
  magenta: "#D93D8C",
  lilac: "#B592E0",
  violet: "#7F55C0",
  stem: "#3B8F57",
  darkStem: "#226E48",
  paleStem: "#B9DB8C",
  bark: "#94683F",
  paleBark: "#B59C7B",
  cane: "#C79E66",
  seed: "#66402A",
} satisfies Record<string, Color>;

/** `transform` receives and returns channel values in [0, 1]. */
function mapChannels(
  color: Color,
  transform: (value: number) => number
): Color {
  return color.replace(/\w\w/g, (hex) =>
    Math.round(transform(parseInt(hex, 16) / 255) * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

export function lightenColor(color: Color, amount: number): Color {
  return mapChannels(color, (value) => value ** (1 - amount));
}

/** The exponent raises saturation, so a shaded yellow does not turn olive. */
export function darkenColor(color: Color, amount: number): Color {
  return mapChannels(
    color,
    (value) => value ** (1 + 1.6 * amount) * (1 - 0.6 * amount)
  );
}
