import path from "node:path";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onInit } from "firebase-functions/core";
import { setGlobalOptions } from "firebase-functions/options";

import { createHttpAssistantModel } from "./assistant/model/createHttpAssistantModel";
import { CITY_DATA_FILE_NAME } from "./cities/cityData";
import { parseConfig, SECRETS, type ServerConfig } from "./config";
import { createFunctions } from "./createFunctions";
import { createSmtpMailer } from "./mail/createSmtpMailer";
import type { Mailer } from "./mail/types";
import { createHttpWeatherProvider } from "./weather/createHttpWeatherProvider";
import type { WeatherProvider } from "./weather/types";

initializeApp();
setGlobalOptions({ secrets: SECRETS });

let config: ServerConfig;
let mailer: Mailer;
let weatherProvider: WeatherProvider;

// A deployment loads this module without any settings, to list its functions.
// `onInit` runs only on a serving instance, before its first request.
onInit(() => {
  config = parseConfig(process.env);
  mailer = createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM });
  weatherProvider = createHttpWeatherProvider({ url: config.WEATHER_API_URL });
});

export = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  mailer: { sendMail: (mail) => mailer.sendMail(mail) },
  weatherProvider: {
    fetchSnapshot: (coordinates, fetchedAt) =>
      weatherProvider.fetchSnapshot(coordinates, fetchedAt),
  },
  cityDataPath: path.join(__dirname, CITY_DATA_FILE_NAME),
  async getAssistantModel() {
    const {
      ASSISTANT_MODEL_URL: url,
      ASSISTANT_MODEL_NAME: modelName,
      ASSISTANT_MODEL_KEY: apiKey,
    } = config;
    return url && modelName
      ? createHttpAssistantModel({ url, modelName, apiKey })
      : null;
  },
  getCodeSecret: () => config.SIGN_IN_CODE_SECRET,
  getCurrentTime: Date.now,
});
