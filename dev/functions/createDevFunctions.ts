import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import { type HttpsFunction, onCall } from "firebase-functions/https";
import type { z } from "zod";

import { findOrCreateUser } from "../../functions/src/auth/findOrCreateUser";
import { parseInput } from "../../functions/src/callables/defineCallable";
import { getWeatherCellRef } from "../../functions/src/weather/weatherCells";
import type { FakeAssistantModel } from "../fakes/createFakeAssistantModel";
import type { FakeMailer } from "../fakes/createFakeMailer";
import type { FakeWeatherProvider } from "../fakes/createFakeWeatherProvider";

import {
  type DevCallableName,
  devCallableRequestSchemas,
  type DevCallableResponses,
} from "./contracts";

interface DevFunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  assistantModel: FakeAssistantModel;
  mailer: FakeMailer;
  weatherProvider: FakeWeatherProvider;
}

type ParsedInput<Name extends DevCallableName> = z.output<
  (typeof devCallableRequestSchemas)[Name]
>;

function defineDevCallable<Name extends DevCallableName>(
  name: Name,
  handleRequest: (
    input: ParsedInput<Name>
  ) => Promise<DevCallableResponses[Name]>
): HttpsFunction {
  return onCall(({ data }) =>
    handleRequest(
      parseInput(devCallableRequestSchemas[name], data) as ParsedInput<Name>
    )
  );
}

export function createDevFunctions({
  firestore,
  auth,
  assistantModel,
  mailer,
  weatherProvider,
}: DevFunctionDependencies): Record<DevCallableName, HttpsFunction> {
  return {
    devGetLastCode: defineDevCallable("devGetLastCode", ({ email }) =>
      mailer.getLastCode(email)
    ),

    devCreateLoginToken: defineDevCallable(
      "devCreateLoginToken",
      async ({ email }) => {
        const { uid } = await findOrCreateUser(auth, email);
        return { token: await auth.createCustomToken(uid) };
      }
    ),

    devSetAssistantModel: defineDevCallable(
      "devSetAssistantModel",
      async ({ uid, preset }) => {
        await assistantModel.setPreset(uid, preset);
        return null;
      }
    ),

    devSetWeather: defineDevCallable(
      "devSetWeather",
      async ({ weather, ...coordinates }) => {
        await weatherProvider.setWeather(coordinates, weather);
        // Without a history, the next `getWeather` asks the provider at once.
        await getWeatherCellRef(firestore, coordinates).delete();
        return null;
      }
    ),
  };
}
