import { randomUUID } from "node:crypto";

import { createAssistantFunctions } from "../../../functions/src/assistant/createAssistantFunctions";
import { createSolidImage } from "../../support/createSolidImage";
import {
  createTestServer,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

/** About gardening, but on nothing that the bundled content covers. */
export const UNCOVERED_QUESTION = "Who discovered the tomato plant?";

/** Starts one server for the test file. Each gardener has a model of their own. */
export function setUpAssistant() {
  const modelsByUid = new Map();
  let server: TestServer;
  let functions;
  let photoBase64: string;

  beforeAll(async () => {
    server = createTestServer();
    functions = createAssistantFunctions({
      ...server,
      getAssistantModel: async (uid) => modelsByUid.get(uid) ?? null,
    });
    photoBase64 = (await createSolidImage(40, 30).png().toBuffer()).toString(
      "base64"
    );
  });
  afterAll(() => server.closeConnections());

  async function createGardener(modelStatus = "unavailable") {
    const uid = randomUUID();
    const model = {
      answerQuestion: jest.fn(async () => ({
        responseType: "answer",
        text: "Farmers in the Andes.",
      })),
      identifyPlant: jest.fn(async () => [{ id: "basil", confidence: 0.9 }]),
      diagnosePlant: jest.fn(async () => [{ id: "aphids", confidence: 0.8 }]),
    };
    const callFunction = (name, data = {}) =>
      runCallable(functions[name], data, { uid });
    const sendMessage = (name, fields) =>
      callFunction(name, {
        messageId: randomUUID(),
        language: "en",
        timeZone: "Africa/Cairo",
        ...fields,
      });

    if (modelStatus !== "unavailable") modelsByUid.set(uid, model);
    if (["granted", "denied"].includes(modelStatus)) {
      await callFunction("setAssistantConsent", {
        isGranted: modelStatus === "granted",
      });
    }

    return {
      uid,
      server,
      model,
      callFunction,
      askQuestion: (fields = {}) =>
        sendMessage("assistantAsk", {
          text: "How often do I water basil?",
          ...fields,
        }),
      identifyPhoto: (fields = {}) =>
        sendMessage("identifyPlant", { photoBase64, ...fields }),
      diagnosePhoto: (fields = {}) =>
        sendMessage("diagnosePlant", { photoBase64, ...fields }),
      diagnoseSymptoms: (fields) => sendMessage("diagnosePlant", fields),
      readUsedCount: async () =>
        (await callFunction("getAssistantStatus")).quota.usedCount,
      async listMessages() {
        const { docs } = await server.firestore
          .collection(`users/${uid}/assistantMessages`)
          .get();
        return docs.map((snapshot) => snapshot.data());
      },
    };
  }

  return createGardener;
}
