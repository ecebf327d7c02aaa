import type { ColorToken } from "@/theme";

export const TONE_COLORS = {
  neutral: { background: "surfaceVariant", content: "textSecondary" },
  primary: { background: "primaryContainer", content: "primary" },
  water: { background: "waterContainer", content: "water" },
  warning: { background: "warningContainer", content: "warning" },
  error: { background: "errorContainer", content: "error" },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

export type Tone = keyof typeof TONE_COLORS;
