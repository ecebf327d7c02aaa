import { randomInt } from "node:crypto";

import { configure } from "@testing-library/react-native";

import { commitMutations, openGardenDatabase } from "@/helpers/database";
import {
  DEFAULT_USER_SETTINGS,
  writeUserSettings,
} from "@/helpers/settings/userSettings";
import { createTestServices, launchApp } from "@/test-utils";
import { badges } from "@gharsa/content";

import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { WEATHER_PRESETS } from "../../dev/fakes/weatherPresets";

import { createEmulatorAccount } from "./createEmulatorAccount";
import { createEmulatorClient } from "./createEmulatorClient";

const openAccounts = [];

beforeEach(() => {
  // Responses arrive over real sockets, so renders happen outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The emulator starts a process for a function's first call.
  configure({ asyncUtilTimeout: 40_000 });
});

afterEach(async () => {
  await Promise.all(
    openAccounts.splice(0).map((account) => account.closeConnections())
  );
});

// The sign of an Etc/GMT zone is the opposite of its offset.
const HOURS_BEHIND_UTC = new Date().getUTCHours() - 12;
/** It is about noon there when a file starts, so no test crosses midnight. */
export const MIDDAY_TIME_ZONE = `Etc/GMT${HOURS_BEHIND_UTC < 0 ? "" : "+"}${HOURS_BEHIND_UTC}`;

/** Returns a location with a weather cell of its own. */
async function createLocationWithWeather(weather) {
  const coordinates = {
    lat: randomInt(100, 600) / 10,
    lon: randomInt(600, 1700) / 10,
  };
  const client = createEmulatorClient();
  await client.callFunction("devSetWeather", {
    ...coordinates,
    weather: { ...WEATHER_PRESETS.mild.weather, ...weather },
  });
  await client.closeConnections();
  return { ...CAIRO_LOCATION, ...coordinates };
}

/** Renders the app on the emulators, as a new account that has just onboarded. */
export async function launchOnEmulators({
  garden = [],
  weather = {},
  claims = {},
  serviceOverrides = {},
  showsCelebrations = false,
} = {}) {
  const account = await createEmulatorAccount({ claims });
  openAccounts.push(account);
  const services = {
    ...createTestServices(),
    backend: account.backend,
    media: account.media,
    clock: { getNow: Date.now, getTimeZone: () => MIDDAY_TIME_ZONE },
    ...serviceOverrides,
  };

  const database = await openGardenDatabase(
    services.openSqlConnection,
    account.uid
  );
  const profile = {
    displayName: "Salma",
    timeZone: MIDDAY_TIME_ZONE,
    location: await createLocationWithWeather(weather),
  };
  await commitMutations(database, [
    { kind: "updateProfile", fields: profile },
    ...garden,
  ]);
  await database.close();
  await writeUserSettings(account.uid, {
    ...DEFAULT_USER_SETTINGS,
    onboardingStep: "done",
    celebratedBadgeIds: showsCelebrations ? [] : badges.map(({ id }) => id),
  });

  await launchApp(services);
  return { ...account, services };
}
