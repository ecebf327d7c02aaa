import { randomUUID } from "node:crypto";

import { Linking, View } from "react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import type { Account, Backend } from "@/helpers/firebase";
import { createObservableValue } from "@/helpers/state/createObservableValue";
import type {
  DateTimePickerProps,
  JsonFile,
  LayoutDirection,
  LocationResult,
  Services,
} from "@/services/types";
import type {
  CallableInput,
  CallableName,
  CallableResponses,
  StaffRole,
} from "@gharsa/domain";

import { createFakeCatalogRemote } from "../../dev/fakes/createFakeCatalogRemote";
import {
  createFakeGardenRemote,
  type FakeGardenRemote,
} from "../../dev/fakes/createFakeGardenRemote";
import { createFakeMediaStore } from "../../dev/fakes/createFakeMediaStore";
import { createFakePhotoCapture } from "../../dev/fakes/createFakePhotoCapture";
import { createFakePhotoFileStore } from "../../dev/fakes/createFakePhotoFileStore";
import { createFakePushService } from "../../dev/fakes/createFakePushService";

import { createSqlJsStorage } from "./createSqlJsStorage";
import { createTestAchievementsRemote } from "./createTestAchievementsRemote";
import { createTestAssistantRemote } from "./createTestAssistantRemote";
import { createTestCommunityRemote } from "./createTestCommunityRemote";
import { createTestShopRemote } from "./createTestShopRemote";

export const TEST_ACCOUNT: Account = {
  uid: "salma",
  email: "salma@example.com",
};
export const TEST_TODAY = "2027-05-16";
/** Sunday, 09:00 in Cairo. */
export const TEST_NOW = Date.parse(`${TEST_TODAY}T09:00:00+03:00`);

type CallableHandlers = {
  [Name in CallableName]?: (
    input: CallableInput<Name>
  ) => CallableResponses[Name] | Promise<CallableResponses[Name]>;
};

/** `pickDateTime` answers it. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

function createTestBackend() {
  const account = createObservableValue<Account | null>(null);
  const remotes: Record<string, FakeGardenRemote> = {};
  const callables: CallableHandlers = {};

  return {
    account,
    /** A callable without a handler is unreachable. */
    callables,
    auth: {
      subscribe: account.subscribe,
      /** The token is the uid. */
      signIn: async (uid) =>
        account.setValue({ uid, email: `${uid}@example.com` }),
      signOut: async () => account.setValue(null),
      refreshRole: jest.fn(async (): Promise<StaffRole | null> => null),
    },
    async callFunction(name, input) {
      const handleCall = callables[name];
      if (!handleCall) throw new BackendError({ code: "unreachable" });
      return handleCall(input);
    },
    accountRemote: {
      hasDeletionMarker: jest.fn(async (_uid: string) => false),
    },
    achievementsRemote: createTestAchievementsRemote(),
    assistantRemote: createTestAssistantRemote(),
    communityRemote: createTestCommunityRemote(),
    shopRemote: createTestShopRemote(),
    catalogRemote: createFakeCatalogRemote(),
    createGardenRemote: (uid) => (remotes[uid] ??= createFakeGardenRemote()),
  } satisfies Backend & Record<string, unknown>;
}

/** A phone and a backend in memory, with handles for a test to control them. */
export function createTestServices() {
  let now = TEST_NOW;
  let direction: LayoutDirection = "ltr";
  const sqlStorage = createSqlJsStorage();

  const services = {
    appVersion: "1.2.3",
    backend: createTestBackend(),
    clock: {
      getNow: () => now,
      setNow: (instant: number) => (now = instant),
      getTimeZone: jest.fn(() => "Africa/Cairo"),
    },
    createUuid: (): string => randomUUID(),
    deleteCachedFiles: jest.fn(async () => {}),
    deleteSqlFile: sqlStorage.deleteFile,
    layoutDirection: {
      swapsLeftAndRight: true,
      getDirection: () => direction,
      async setDirection(nextDirection: LayoutDirection) {
        direction = nextDirection;
      },
    },
    location: {
      requestLocation: jest.fn(async (): Promise<LocationResult> => ({
        status: "denied",
      })),
    },
    media: createFakeMediaStore(),
    network: createObservableValue(true),
    openSqlConnection: sqlStorage,
    photoCapture: createFakePhotoCapture(),
    photoFiles: createFakePhotoFileStore(),
    push: createFakePushService("granted"),
    shareJsonFile: jest.fn(async (_file: JsonFile) => {}),
    openSettings: () => Linking.openSettings(),
    shareText: jest.fn(async (_text: string) => {}),
    waitForModalDismissal: jest.fn(async () => {}),
    DateTimePicker: TestDateTimePicker,
  };
  return services satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
