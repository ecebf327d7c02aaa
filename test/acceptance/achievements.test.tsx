import { screen } from "@testing-library/react-native";
import { deleteApp, getApp } from "firebase-admin/app";

import { pressControl } from "@/test-utils";
import { badges } from "@gharsa/content";
import { getLocalDate, UTC_DAY_MS } from "@gharsa/domain";

import { connectAdmin } from "../../dev/seed/connectAdmin";
import { writeContent } from "../../scripts/admin/writeContent";
import {
  buildCareLogCreation,
  buildPlantCreation,
  buildSpaceCreation,
} from "../support/gardenMutations";
import {
  getMiddayTimeZone,
  launchOnEmulators,
} from "../support/launchOnEmulators";

/** Covers the trigger's cold start and the app's last check. */
const CELEBRATION_TIMEOUT_MS = 40_000;

beforeAll(() => writeContent(connectAdmin().firestore, { badges }));
afterAll(() => deleteApp(getApp()));

it("gives care on 3 consecutive days a streak of 3 and the 3-day badge", async () => {
  const [firstDay, secondDay] = [2, 1].map((ageDays) => {
    const at = Date.now() - ageDays * UTC_DAY_MS;
    return { at, localDate: getLocalDate(at, getMiddayTimeZone()) };
  });
  const space = buildSpaceCreation();
  const plant = buildPlantCreation(space.id, { addedDate: firstDay.localDate });
  const logs = [firstDay, secondDay].map((day) =>
    buildCareLogCreation(plant.id, day)
  );
  await launchOnEmulators({
    garden: [space, plant, ...logs],
    showsCelebrations: true,
  });

  await pressControl("Water Basil now");
  await screen.findByText(
    "First drop",
    {},
    { timeout: CELEBRATION_TIMEOUT_MS }
  );
  await pressControl("Thanks, Rayhan");
  await screen.findByText(
    "Reach a 3-day care streak",
    {},
    { timeout: CELEBRATION_TIMEOUT_MS }
  );
  await pressControl("Thanks, Rayhan");
  await pressControl("3-day care streak");

  expect(
    await screen.findByRole("button", { name: "First spark" })
  ).toBeOnTheScreen();
});
