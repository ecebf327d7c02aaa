import { screen } from "@testing-library/react-native";
import { deleteApp, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
} from "firebase/firestore/lite";

import { pressControl } from "@/test-utils";
import { badges } from "@gharsa/content";
import { getLocalDate, UTC_DAY_MS } from "@gharsa/domain";

import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from "../../dev/emulators";
import {
  buildCareLogCreation,
  buildPlantCreation,
  buildSpaceCreation,
} from "../support/gardenMutations";
import {
  launchOnEmulators,
  MIDDAY_TIME_ZONE,
} from "../support/launchOnEmulators";

/** Covers the trigger's cold start and the app's last check. */
const CELEBRATION_TIMEOUT_MS = 40_000;

// The Admin SDK does not load under React Native's Jest preset, so the badges
// are written with the emulator's administrator token.
beforeAll(async () => {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, "badges");
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
    mockUserToken: "owner",
  });
  await Promise.all(
    badges.map(({ id, ...fields }) =>
      setDoc(doc(firestore, "badges", id), fields, { merge: true })
    )
  );
  await deleteApp(app);
});

it("gives care on 3 consecutive days a streak of 3 and the 3-day badge", async () => {
  const [firstDay, secondDay] = [2, 1].map((ageDays) => {
    const at = Date.now() - ageDays * UTC_DAY_MS;
    return { at, localDate: getLocalDate(at, MIDDAY_TIME_ZONE) };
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
