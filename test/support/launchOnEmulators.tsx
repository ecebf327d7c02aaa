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

/** A zone in which it is now about noon, so that no test crosses midnight. */
export function getMiddayTimeZone() {
  // The sign of an Etc/GMT zone is the opposite of its offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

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
  const timeZone = getMiddayTimeZone();
  const services = {
    ...createTestServices(),
    backend: account.backend,
    media: account.media,
    clock: { getNow: Date.now, getTimeZone: () => timeZone },
    ...serviceOverrides,
  };

  const database = await openGardenDatabase(
    services.openSqlConnection,
    account.uid
  );
  const profile = {
    displayName: "Salma",
    timeZone,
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
