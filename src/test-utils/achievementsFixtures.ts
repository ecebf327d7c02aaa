import { randomUUID } from "node:crypto";

import { badges } from "@gharsa/content";
import { type Challenge, UTC_DAY_MS } from "@gharsa/domain";

import {
  createTestServices,
  TEST_NOW,
  type TestServices,
} from "./createTestServices";
import { buildSpaceWithPlants } from "./gardenFixtures";
import { pressControl } from "./interactions";
import { renderApp } from "./renderApp";

export function buildChallenge(fields: Partial<Challenge> = {}): Challenge {
  return {
    id: randomUUID(),
    titleAr: "أول زهرة",
    titleEn: "First bloom",
    descriptionAr: "صوّر زهرتك.",
    descriptionEn: "Photograph your flower.",
    startsAt: TEST_NOW - UTC_DAY_MS,
    endsAt: TEST_NOW + 6 * UTC_DAY_MS,
    points: 50,
    cover: "sunflower",
    ...fields,
  };
}

/** Services whose server holds the bundled badges and `serverData`. */
export function createAchievementsServices(serverData = {}) {
  const services = createTestServices();
  Object.assign(
    services.backend.achievementsRemote.data,
    { badges },
    serverData
  );
  return services;
}

/** Opens Achievements from Garden, and then presses each of `controlNames`. */
export async function openAchievements(
  services: TestServices,
  ...controlNames: (string | RegExp)[]
) {
  await renderApp({ services, garden: buildSpaceWithPlants([{}]) });
  for (const name of [/care streak/, ...controlNames]) await pressControl(name);
}
