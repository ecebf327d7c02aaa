import type { TFunction } from "i18next";

import type { Gardener } from "./types";

/** A public profile has no name until the user's own has synced. */
export function getGardenerName(t: TFunction, gardener: Gardener): string {
  return gardener.displayName || t("community.unnamedGardener");
}
