import type { AssistantMessage, ModelStatus } from "@gharsa/domain";

import { buildAssistantMessage } from "../../domain/src/test-utils/assistant";

import { createTestServices } from "./createTestServices";
import { buildSpaceWithPlants } from "./gardenFixtures";
import { TEST_PHOTO_URL } from "./growthFixtures";
import { fillField, openTab, pressControl } from "./interactions";
import { renderApp } from "./renderApp";

export const QUOTA_RESET_AT = Date.parse("2027-05-17T00:00:00+03:00");

export const JASMINE_REPLY = {
  mode: "identify",
  text: "This looks like Arabian jasmine",
  photoUrl: TEST_PHOTO_URL,
  matches: [
    { plantId: "arabian-jasmine", confidence: 0.86 },
    { plantId: "lemon", confidence: 0.41 },
  ],
} satisfies Partial<AssistantMessage>;

interface AssistantOptions {
  /** Newest first. */
  history?: Partial<AssistantMessage>[];
  /** What every new message is answered with. */
  reply?: Partial<AssistantMessage>;
  modelStatus?: ModelStatus;
  usedCount?: number;
}

/** Renders the app on Garden, with one basil and an assistant that answers. */
export async function renderAppWithAssistant({
  history = [],
  reply,
  modelStatus = "unavailable",
  usedCount = 0,
}: AssistantOptions = {}) {
  const services = createTestServices();
  const getQuota = () => ({ usedCount, resetAt: QUOTA_RESET_AT });

  async function answerMessage({
    messageId,
    text,
  }: {
    messageId: string;
    text: string;
  }) {
    usedCount += 1;
    return {
      ...buildAssistantMessage({ id: messageId, questionText: text, ...reply }),
      quota: getQuota(),
    };
  }

  const callables = {
    assistantAsk: jest.fn(answerMessage),
    identifyPlant: jest.fn(answerMessage),
    diagnosePlant: jest.fn(answerMessage),
    getAssistantStatus: jest.fn(() => ({ modelStatus, quota: getQuota() })),
    setAssistantConsent: jest.fn(async ({ isGranted }) => {
      modelStatus = isGranted ? "granted" : "denied";
      return null;
    }),
  };
  Object.assign(services.backend.callables, callables);
  services.backend.assistantRemote.messages.push(
    ...history.map(buildAssistantMessage)
  );

  await renderApp({ services, garden: buildSpaceWithPlants([{}]) });
  return { ...callables, services };
}

export async function openChat(options?: AssistantOptions) {
  const assistant = await renderAppWithAssistant(options);
  await openTab("Assistant");
  return assistant;
}

export async function sendText(text: string): Promise<void> {
  await fillField("Message to Rayhan", text);
  await pressControl("Send");
}

export async function attachPhoto(): Promise<void> {
  await pressControl("Add a photo");
  await pressControl("Choose from gallery");
}
