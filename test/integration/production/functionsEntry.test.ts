import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { json } from "node:stream/consumers";

import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { callableRequestSchemas } from "@gharsa/domain";

import functionsPackage from "../../../functions/package.json";
import lockfile from "../../../package-lock.json";
import {
  type LocalHttpServer,
  startHttpServer,
} from "../../support/startHttpServer";

import {
  createDeploymentDirectory,
  type FunctionsProcess,
  startFunctionsProcess,
} from "./startFunctionsProcess";

const UID = "gardener";
const CAIRO = { lat: 30, lon: 31.2 };
const UNCOVERED_QUESTION = "Who discovered the tomato plant?";

const receivedMails: ParsedMail[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ["STARTTLS", "AUTH"],
  disableReverseLookup: true,
  async onData(stream, _session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});

let directory: string;
let requiredSettings: Record<string, string>;
let functions: FunctionsProcess;

beforeAll(async () => {
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  requiredSettings = {
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    SIGN_IN_CODE_SECRET: randomUUID(),
    MAIL_FROM: "Gharsa <no-reply@example.com>",
  };
  directory = await createDeploymentDirectory();
});

afterAll(async () => {
  await new Promise((resolve) => smtpServer.close(resolve));
  await rm(directory, { recursive: true });
});

function askAssistant(text: string) {
  const request = {
    messageId: randomUUID(),
    text,
    language: "en",
    timeZone: "Africa/Cairo",
  };
  return functions.callFunction("assistantAsk", request, UID);
}

it.each(Object.keys(functionsPackage.dependencies))(
  "the dependency %s is a registry package, not a workspace",
  (name) => {
    expect(lockfile.packages[`node_modules/${name}`]).toHaveProperty("version");
  }
);

describe("the built functions without settings", () => {
  beforeAll(async () => {
    functions = await startFunctionsProcess(directory, {});
  });
  afterAll(() => {
    functions.stopProcess();
  });

  it("export every callable, for a deployment to list", () => {
    expect(functions.functionNames).toEqual(
      expect.arrayContaining(Object.keys(callableRequestSchemas))
    );
  });

  it("export no dev function", () => {
    expect(functions.functionNames).not.toContainEqual(
      expect.stringMatching(/^dev/)
    );
  });

  it.each(["SMTP_URL", "SIGN_IN_CODE_SECRET", "MAIL_FROM"])(
    "fail a request with the name %s",
    async (name) => {
      await expect(
        functions.callFunction("getWeather", CAIRO, UID)
      ).rejects.toThrow(name);
    }
  );
});

describe("the built functions with only the required settings", () => {
  beforeAll(async () => {
    functions = await startFunctionsProcess(directory, requiredSettings);
  });
  afterAll(() => {
    functions.stopProcess();
  });

  it("exchange a code sent over SMTP for a token", async () => {
    const email = "salma@example.com";
    await functions.callFunction("requestCode", { email });
    const [code] = receivedMails[0].subject.match(/\d{6}/);

    expect(await functions.callFunction("verifyCode", { email, code })).toEqual(
      { token: expect.any(String) }
    );
  });

  it("read the city data beside the bundle", async () => {
    const { cities } = await functions.callFunction(
      "searchCities",
      { query: "Cairo" },
      UID
    );

    expect(cities[0]).toMatchObject({ nameEn: "Cairo" });
  });

  it("return no weather", async () => {
    expect(await functions.callFunction("getWeather", CAIRO, UID)).toEqual({
      snapshots: [],
    });
  });

  it("report that the model is unavailable", async () => {
    expect(
      await functions.callFunction("getAssistantStatus", {}, UID)
    ).toMatchObject({ modelStatus: "unavailable" });
  });

  it("answer a question from the bundled content", async () => {
    expect(await askAssistant("How often should I water basil?")).toMatchObject(
      { responseType: "answer", source: "builtIn" }
    );
  });
});

describe("the built functions with weather and model servers", () => {
  const WEATHER = {
    maxTempC: 35,
    rainLast24mm: 0,
    rainNext24mm: 8,
    meanHumidity: 40,
  };
  const MODEL_ANSWER = {
    responseType: "answer",
    text: "Tomatoes were first grown in the Andes.",
  };
  const recordModelRequest = jest.fn();
  let weatherServer: LocalHttpServer;
  let modelServer: LocalHttpServer;

  beforeAll(async () => {
    weatherServer = await startHttpServer((_request, response) =>
      response.end(JSON.stringify(WEATHER))
    );
    modelServer = await startHttpServer(async (request, response) => {
      const { model } = await json(request);
      recordModelRequest({
        model,
        authorization: request.headers.authorization,
      });
      const message = { content: JSON.stringify(MODEL_ANSWER) };
      response.end(JSON.stringify({ choices: [{ message }] }));
    });
    functions = await startFunctionsProcess(directory, {
      ...requiredSettings,
      WEATHER_API_URL: weatherServer.origin,
      ASSISTANT_MODEL_URL: `${modelServer.origin}/v1/chat/completions`,
      ASSISTANT_MODEL_NAME: "test-model",
      ASSISTANT_MODEL_KEY: "test-key",
    });
    await functions.callFunction(
      "setAssistantConsent",
      { isGranted: true },
      UID
    );
  });
  afterAll(() => {
    functions.stopProcess();
    weatherServer.stopServer();
    modelServer.stopServer();
  });

  it("return the weather server's snapshot", async () => {
    expect(
      await functions.callFunction("getWeather", CAIRO, UID)
    ).toMatchObject({ snapshots: [WEATHER] });
  });

  it("return the model's answer where the content has none", async () => {
    expect(await askAssistant(UNCOVERED_QUESTION)).toMatchObject({
      ...MODEL_ANSWER,
      source: "model",
    });
  });

  it("send the configured model name and key", async () => {
    await askAssistant(UNCOVERED_QUESTION);

    expect(recordModelRequest).toHaveBeenLastCalledWith({
      model: "test-model",
      authorization: "Bearer test-key",
    });
  });
});
