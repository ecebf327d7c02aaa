import path from "node:path";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { CITY_DATA_FILE_NAME } from "../../functions/src/cities/cityData";
import { createFunctions } from "../../functions/src/createFunctions";
import { createFakeAssistantModel } from "../fakes/createFakeAssistantModel";
import { createFakeMailer } from "../fakes/createFakeMailer";
import { createFakeWeatherProvider } from "../fakes/createFakeWeatherProvider";

import { createDevFunctions } from "./createDevFunctions";

initializeApp();

const firestore = getFirestore();
const assistantModel = createFakeAssistantModel(firestore);
const dependencies = {
  firestore,
  auth: getAuth(),
  mailer: createFakeMailer(firestore),
  weatherProvider: createFakeWeatherProvider(firestore),
  cityDataPath: path.join(__dirname, CITY_DATA_FILE_NAME),
  // The assistant knows an editor's change at once.
  catalogCacheTtlMs: 0,
  getAssistantModel: assistantModel.getModel,
  getCodeSecret: (): string => "emulator-only-sign-in-code-secret",
  getCurrentTime: Date.now,
};

export = {
  ...createFunctions(dependencies),
  ...createDevFunctions({ ...dependencies, assistantModel }),
};
