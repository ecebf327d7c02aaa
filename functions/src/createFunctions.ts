import { createAccountFunctions } from "./account/createAccountFunctions";
import { defineDeletionPage } from "./account/deletionPage/defineDeletionPage";
import { createAchievementsFunctions } from "./achievements/createAchievementsFunctions";
import { createAssistantFunctions } from "./assistant/createAssistantFunctions";
import { createAuthFunctions } from "./auth/createAuthFunctions";
import { createCityFunctions } from "./cities/createCityFunctions";
import { createCommunityFunctions } from "./community/createCommunityFunctions";
import type { FunctionDependencies } from "./dependencies";
import { createEditorFunctions } from "./editor/createEditorFunctions";
import { createGardenTriggers } from "./garden/createGardenTriggers";
import { createMediaFunctions } from "./media/createMediaFunctions";
import { createShopFunctions } from "./shop/createShopFunctions";
import { createWeatherFunctions } from "./weather/createWeatherFunctions";

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  dependencies: FunctionDependencies
): Record<string, unknown> {
  return {
    ...createAuthFunctions(dependencies),
    ...createCityFunctions(dependencies),
    ...createGardenTriggers(dependencies),
    ...createMediaFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createAchievementsFunctions(dependencies),
    ...createAssistantFunctions(dependencies),
    ...createCommunityFunctions(dependencies),
    ...createEditorFunctions(dependencies),
    ...createShopFunctions(dependencies),
    ...createWeatherFunctions(dependencies),
    accountDeletionPage: defineDeletionPage(dependencies),
  };
}
