import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createCallableMediaStore } from "@/helpers/firebase";
import type { Backend } from "@/helpers/firebase/types";
import { phoneClock } from "@/services/clock";
import { phoneNetwork } from "@/services/network";
import type { DeviceServices, Services } from "@/services/types";

interface ServicesOptions {
  backend: Backend;
  functionsOrigin: string;
  deviceServices: DeviceServices;
}

export function createServices({
  backend,
  functionsOrigin,
  deviceServices,
}: ServicesOptions): Services {
  return {
    ...deviceServices,
    appVersion: Constants.expoConfig?.version ?? "",
    backend,
    clock: phoneClock,
    createUuid: randomUUID,
    deleteSqlFile: deleteDatabaseAsync,
    media: createCallableMediaStore({
      callFunction: backend.callFunction,
      functionsOrigin,
    }),
    network: phoneNetwork,
    openSqlConnection: openDatabaseAsync,
  };
}
