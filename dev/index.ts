import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { browserLocalPersistence } from "firebase/auth";
import { createElement } from "react";
import { Platform } from "react-native";

import {
  createPhoneAuthPersistence,
  createPhoneServices,
} from "@/createPhoneServices";
import { createServices } from "@/createServices";
import {
  createFirebaseBackend,
  createFirebaseClient,
} from "@/helpers/firebase";

import { createBrowserServices } from "./browser/createBrowserServices";
import { connectEmulators } from "./connectEmulators";
import { createDevCaller } from "./createDevCaller";
import {
  EMULATOR_PROJECT_ID,
  getEmulatorFunctionsOrigin,
  LOOPBACK_HOST,
} from "./emulators";
import {
  applyBackendSwitches,
  applyServiceSwitches,
} from "./menu/applySwitches";
import { DevApp } from "./menu/DevApp";

const isBrowser = Platform.OS === "web";

// A phone reaches the emulators on the computer that serves its bundle.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST;

const firebaseClient = createFirebaseClient({
  options: { projectId: EMULATOR_PROJECT_ID, apiKey: "emulator" },
  authPersistence: isBrowser
    ? browserLocalPersistence
    : createPhoneAuthPersistence(),
});
connectEmulators(firebaseClient, host);

const services = applyServiceSwitches(
  createServices({
    backend: applyBackendSwitches(createFirebaseBackend(firebaseClient)),
    functionsOrigin: getEmulatorFunctionsOrigin(host),
    deviceServices: isBrowser ? createBrowserServices() : createPhoneServices(),
  })
);
const callDevFunction = createDevCaller(firebaseClient.functions);

registerRootComponent(() =>
  createElement(DevApp, { services, callDevFunction })
);
