import type { TFunction } from "i18next";

import { GRAMS_PER_KILOGRAM, type HarvestUnit } from "@gharsa/domain";

import type { HarvestTotals } from "../database/types";

export function formatHarvestAmount(
  t: TFunction,
  quantity: number,
  unit: HarvestUnit
): string {
  return unit === "pieces"
    ? t("care.amounts.pieces", { count: quantity })
    : t(`care.amounts.${unit}`, { quantity: Number(quantity.toFixed(3)) });
}

/** "1.25 kg · 14 pieces", or null if nothing has been harvested. */
export function formatHarvestTotals(
  t: TFunction,
  { grams, pieces }: HarvestTotals
): string | null {
  const amounts: string[] = [];
  if (grams >= GRAMS_PER_KILOGRAM) {
    amounts.push(formatHarvestAmount(t, grams / GRAMS_PER_KILOGRAM, "kg"));
  } else if (grams > 0) {
    amounts.push(formatHarvestAmount(t, grams, "g"));
  }
  if (pieces > 0) amounts.push(formatHarvestAmount(t, pieces, "pieces"));

  return amounts.length > 0 ? amounts.join(" · ") : null;
}
