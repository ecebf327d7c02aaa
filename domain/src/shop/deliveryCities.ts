import { tokenizeSearchText } from "../text/searchText";

import type { DeliveryCity } from "./productSchemas";

type CityNames = Pick<DeliveryCity, "nameAr" | "nameEn">;

function getNameKey(name: string): string {
  return tokenizeSearchText(name).join("");
}

/** Whether either name matches, in any spelling of its letters. */
export function hasSameCityName(first: CityNames, second: CityNames): boolean {
  return (
    getNameKey(first.nameAr) === getNameKey(second.nameAr) ||
    getNameKey(first.nameEn) === getNameKey(second.nameEn)
  );
}
