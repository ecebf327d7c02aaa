import { registerRootComponent } from "expo";
import { createElement } from "react";

import { parseAppConfig } from "@/config";
import {
  createPhoneAuthPersistence,
  createPhoneServices,
} from "@/createPhoneServices";
import { createServices } from "@/createServices";
import {
  createFirebaseBackend,
  createFirebaseClient,
} from "@/helpers/firebase";

import { App } from "./App";

// Expo inlines a variable only where it is written out in full.
const { firebaseOptions, functionsOrigin } = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

const firebaseClient = createFirebaseClient({
  options: firebaseOptions,
  authPersistence: createPhoneAuthPersistence(),
});

const services = createServices({
  backend: createFirebaseBackend(firebaseClient),
  functionsOrigin,
  deviceServices: createPhoneServices(),
});

registerRootComponent(() => createElement(App, { services }));
