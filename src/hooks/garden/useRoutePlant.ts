import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { selectGardenPlant } from "@/store/garden/gardenSelectors";

import { useGoBackWhen } from "../ui/useGoBackWhen";
import { useAppSelector } from "../useAppStore";

/** The plant that a screen is about. The screen closes if it is deleted. */
export function useRoutePlant(plantId: string): GardenPlant | undefined {
  const plant = useAppSelector((state) => selectGardenPlant(state, plantId));
  useGoBackWhen(!plant);
  return plant;
}
