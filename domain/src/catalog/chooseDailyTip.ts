import { getEpochDay } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";

import type {
  CatalogPlant,
  DailyTip,
  Season,
  WeatherCondition,
} from "./schemas";

/**
 * Each tip is eligible on one day of this cycle, so it cannot repeat within
 * the cycle even if the weather or the garden changes.
 */
const ROTATION_DAYS = 7;

interface TipContext {
  today: CalendarDate;
  season: Season;
  weatherConditions: readonly WeatherCondition[];
  /** The catalogue entries of the gardener's plants. */
  plants: readonly CatalogPlant[];
}

function meetsCondition<Value>(
  accepted: Value[],
  actual: readonly Value[]
): boolean {
  return (
    accepted.length === 0 || accepted.some((value) => actual.includes(value))
  );
}

function filterFittingTips(
  tips: DailyTip[],
  { season, weatherConditions, plants }: TipContext
): DailyTip[] {
  const categories = plants.map(({ category }) => category);
  const plantIds = plants.map(({ id }) => id);
  return tips.filter(
    (tip) =>
      meetsCondition(tip.seasons, [season]) &&
      meetsCondition(tip.weatherConditions, weatherConditions) &&
      meetsCondition(tip.categories, categories) &&
      meetsCondition(tip.plantIds, plantIds)
  );
}

function getTipWeight(tip: DailyTip): number {
  if (tip.weatherConditions.length > 0 || tip.plantIds.length > 0) {
    return 4;
  }
  return tip.seasons.length > 0 || tip.categories.length > 0 ? 2 : 1;
}

/** Hashes `text` to a number in [0, 1), with MurmurHash's mixing step. */
function hashToFraction(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

/**
 * Weighted rendezvous hashing: a tip wins in proportion to its weight, and the
 * day's winner is unaffected by the other tips that enter or leave `tips`.
 */
function chooseWeightedTip(
  tips: DailyTip[],
  today: CalendarDate
): DailyTip | null {
  const scoredTips = tips.map((tip) => ({
    tip,
    score: hashToFraction(today + tip.id) ** (1 / getTipWeight(tip)),
  }));
  scoredTips.sort((first, second) => second.score - first.score);
  return scoredTips[0]?.tip ?? null;
}

/** Null only if no tip is dated `today` and none is undated. */
export function chooseDailyTip({
  tips,
  ...context
}: TipContext & { tips: readonly DailyTip[] }): DailyTip | null {
  const { today } = context;
  const sortedTips = [...tips].sort((first, second) =>
    first.id < second.id ? -1 : 1
  );
  const datedTip = sortedTips.find(({ date }) => date === today);
  if (datedTip) {
    return datedTip;
  }

  const epochDay = getEpochDay(today);
  const undatedTips = sortedTips.filter(({ date }) => date === null);
  const fittingTips = filterFittingTips(undatedTips, context);
  const tipsByCycleDay = Array.from({ length: ROTATION_DAYS }, (_, cycleDay) =>
    fittingTips.filter(
      (tip) => undatedTips.indexOf(tip) % ROTATION_DAYS === cycleDay
    )
  );
  if (tipsByCycleDay.every((dayTips) => dayTips.length > 0)) {
    return chooseWeightedTip(
      tipsByCycleDay[epochDay % ROTATION_DAYS] ?? [],
      today
    );
  }

  // Too few tips fit to cover the cycle, so they are shown round-robin.
  const candidates = fittingTips.length > 0 ? fittingTips : undatedTips;
  return candidates[epochDay % candidates.length] ?? null;
}
