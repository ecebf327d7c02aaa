import type { FunctionDependencies } from "./dependencies";
import { createMediaFunctions } from "./media/createMediaFunctions";

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  dependencies: FunctionDependencies
): Record<string, unknown> {
  return {
    ...createMediaFunctions(dependencies),
  };
}
