import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure, render, screen } from "@testing-library/react-native";

import {
  commitMutations,
  type GardenMutation,
  openGardenDatabase,
} from "@/helpers/database";
import { switchLanguage } from "@/helpers/settings/language";
import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
  writeUserSettings,
} from "@/helpers/settings/userSettings";
import { createSyncWorker } from "@/helpers/sync";
import type { Services } from "@/services/types";
import type { Language, UserProfile } from "@gharsa/domain";

import { App } from "../../App";
import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { WEATHER_PRESETS } from "../../dev/fakes/weatherPresets";
import type { DevWeather } from "../../dev/functions/contracts";

import {
  createTestServices,
  TEST_ACCOUNT,
  type TestServices,
} from "./createTestServices";
import { flushPendingWork } from "./interactions";

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());

interface RenderAppOptions {
  /** Pass services that the test has prepared; the default is a new set. */
  services?: TestServices;
  /** Already saved on the phone and on the server. */
  garden?: GardenMutation[];
  profile?: Partial<UserProfile>;
  settings?: Partial<UserSettings>;
  /** Changes to mild weather. Null makes the weather unavailable. */
  weather?: Partial<DevWeather> | null;
  language?: Language;
}

/** Starts the app on whatever `services` hold, as a launch does. */
export async function launchApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await flushPendingWork();
}

export async function restartApp(services: Services): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export function setTestWeather(
  { backend, clock }: TestServices,
  weather: Partial<DevWeather> | null
): void {
  backend.callables.getWeather = jest.fn((coordinates) => ({
    snapshots: weather
      ? [
          {
            ...coordinates,
            ...WEATHER_PRESETS.mild.weather,
            ...weather,
            fetchedAt: clock.getNow(),
          },
        ]
      : [],
  }));
}

async function saveSyncedGarden(
  services: Services,
  mutations: GardenMutation[]
): Promise<void> {
  const database = await openGardenDatabase(
    services.openSqlConnection,
    TEST_ACCOUNT.uid
  );
  await commitMutations(database, mutations);
  const syncWorker = createSyncWorker({
    ...services,
    database,
    remote: services.backend.createGardenRemote(TEST_ACCOUNT.uid),
  });
  syncWorker.setOnline(true);
  await syncWorker.requestSync();
  await syncWorker.stop();
  await database.close();
}

/** Prepares a phone on which `TEST_ACCOUNT` has finished onboarding. */
export async function prepareSignedInPhone({
  services = createTestServices(),
  garden = [],
  profile,
  settings,
  weather = {},
  language = "en",
}: RenderAppOptions = {}): Promise<TestServices> {
  setTestWeather(services, weather);
  await switchLanguage(language, services.layoutDirection);
  await writeUserSettings(TEST_ACCOUNT.uid, {
    ...DEFAULT_USER_SETTINGS,
    onboardingStep: "done",
    ...settings,
  });
  await saveSyncedGarden(services, [
    {
      kind: "updateProfile",
      fields: {
        displayName: "Salma",
        language,
        location: CAIRO_LOCATION,
        ...profile,
      },
    },
    ...garden,
  ]);
  services.backend.account.setValue(TEST_ACCOUNT);
  return services;
}

/** Renders the whole app, signed in and open on Garden. */
export async function renderApp(
  options?: RenderAppOptions
): Promise<TestServices> {
  const services = await prepareSignedInPhone(options);
  await launchApp(services);
  return services;
}
