import { createAuthFunctions } from "./auth/createAuthFunctions";
import { createCityFunctions } from "./cities/createCityFunctions";
import type { FunctionDependencies } from "./dependencies";
import { createGardenTriggers } from "./garden/createGardenTriggers";
import { createMediaFunctions } from "./media/createMediaFunctions";
import { createWeatherFunctions } from "./weather/createWeatherFunctions";

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  dependencies: FunctionDependencies
): Record<string, unknown> {
  return {
    ...createAuthFunctions(dependencies),
    ...createCityFunctions(dependencies),
    ...createGardenTriggers(dependencies.firestore),
    ...createMediaFunctions(dependencies),
    ...createWeatherFunctions(dependencies),
  };
}
