import { ar } from "@/i18n/ar";
import { en } from "@/i18n/en";

import { getErrorDetails } from "../../support/createTestServer";

import { setUpAssistant, UNCOVERED_QUESTION } from "./setUpAssistant";

jest.mock("firebase-functions/logger");

const BUILT_IN_UNKNOWN = { responseType: "unknown", source: "builtIn" };

const GARDEN = {
  today: "2027-03-10",
  climate: "hotArid",
  isSouthernHemisphere: false,
  plantCount: 1,
  dueCount: 1,
  plants: [
    {
      catalogPlantId: "basil",
      nickname: "Zizo",
      spaceName: "Balcony",
      dueDate: "2027-03-10",
      intervalDays: 3,
    },
  ],
};

function listSuggestedQuestions({ assistant }, plantName) {
  const { title, ...questions } = assistant.suggestions;
  return Object.values(questions).map((question) =>
    question.replace("{{name}}", plantName)
  );
}

const createGardener = setUpAssistant();

describe("assistantAsk", () => {
  it("stores the question with its answer", async () => {
    const gardener = await createGardener();

    const { text } = await gardener.askQuestion({
      text: "\u200F How often do I water basil? ",
    });

    expect(await gardener.listMessages()).toMatchObject([
      {
        questionText: "How often do I water basil?",
        text,
        responseType: "answer",
        links: [{ catalogPlantId: "basil" }],
      },
    ]);
  });

  it("answers a follow-up about the previous message's plant", async () => {
    const gardener = await createGardener();
    const { id } = await gardener.askQuestion();

    const { subject } = await gardener.askQuestion({
      text: "and how much sun?",
      previousMessageId: id,
    });

    expect(subject.plantIds).toEqual(["basil"]);
  });

  it("answers about the selected plant", async () => {
    const gardener = await createGardener();

    const { subject } = await gardener.askQuestion({
      text: "How much sun does it need?",
      catalogPlantId: "tomato",
    });

    expect(subject.plantIds).toEqual(["tomato"]);
  });

  it("answers from the garden summary", async () => {
    const gardener = await createGardener();

    const { text } = await gardener.askQuestion({
      text: "What needs water today?",
      garden: GARDEN,
    });

    expect(text).toContain("Zizo");
  });

  it.each([
    ...listSuggestedQuestions(en, "mint"),
    ...listSuggestedQuestions(ar, "نعناع"),
  ])("answers the suggested question %s", async (text) => {
    const gardener = await createGardener();

    expect(await gardener.askQuestion({ text, garden: GARDEN })).toMatchObject({
      responseType: "answer",
    });
  });

  it("accepts 1,000 characters", async () => {
    const gardener = await createGardener();

    const { questionText } = await gardener.askQuestion({
      text: "a".repeat(1000),
    });

    expect(questionText).toHaveLength(1000);
  });

  it.each([
    ["1,001 characters", "text", "a".repeat(1001)],
    ["a blank question", "text", " \u200F "],
    ["an unknown time zone", "timeZone", "Mars/Olympus"],
    ["a path as the id", "messageId", "../other"],
  ])("refuses %s", async (_kind, field, value) => {
    const gardener = await createGardener();

    expect(
      await getErrorDetails(gardener.askQuestion({ [field]: value }))
    ).toEqual({ code: "invalidInput", field });
  });

  it("keeps a question that retrieval answers from the model", async () => {
    const gardener = await createGardener("granted");

    await gardener.askQuestion();

    expect(gardener.model.answerQuestion).not.toHaveBeenCalled();
  });
});

describe("a question that retrieval cannot answer", () => {
  const question = { text: UNCOVERED_QUESTION };

  it("goes to the model with the retrieved passages", async () => {
    const gardener = await createGardener("granted");

    const answer = await gardener.askQuestion(question);

    expect(gardener.model.answerQuestion).toHaveBeenCalledWith({
      question: UNCOVERED_QUESTION,
      language: "en",
      passages: expect.arrayContaining([expect.any(String)]),
    });
    expect(answer).toMatchObject({
      source: "model",
      text: "Farmers in the Andes.",
    });
  });

  it("goes to the model without the garden", async () => {
    const gardener = await createGardener("granted");

    await gardener.askQuestion({
      text: "Who discovered basil?",
      garden: GARDEN,
    });

    expect(
      JSON.stringify(gardener.model.answerQuestion.mock.lastCall)
    ).not.toMatch(/Zizo|Balcony/);
  });

  it("asks for consent first, at no cost", async () => {
    const gardener = await createGardener("undetermined");

    expect(await getErrorDetails(gardener.askQuestion(question))).toEqual({
      code: "assistantConsentRequired",
    });
    expect(gardener.model.answerQuestion).not.toHaveBeenCalled();
    expect(await gardener.readUsedCount()).toBe(0);
  });

  it.each(["unavailable", "denied"])(
    "gets the built-in reply when the model is %s",
    async (modelStatus) => {
      const gardener = await createGardener(modelStatus);

      expect(await gardener.askQuestion(question)).toMatchObject(
        BUILT_IN_UNKNOWN
      );
      expect(gardener.model.answerQuestion).not.toHaveBeenCalled();
    }
  );

  it.each([
    ["fails", () => Promise.reject(new Error("429"))],
    ["does not know", async () => ({ responseType: "unknown", text: "" })],
    ["sends no text", async () => ({ responseType: "answer", text: "" })],
    [
      "uses the wrong language",
      async () => ({ responseType: "answer", text: "مزارعو الأنديز" }),
    ],
  ])(
    "gets the built-in reply when the model %s",
    async (_kind, answerQuestion) => {
      const gardener = await createGardener("granted");
      gardener.model.answerQuestion.mockImplementation(answerQuestion);

      expect(await gardener.askQuestion(question)).toMatchObject(
        BUILT_IN_UNKNOWN
      );
    }
  );

  it("gets the app's own redirect when the model finds it off topic", async () => {
    const gardener = await createGardener("granted");
    gardener.model.answerQuestion.mockResolvedValue({
      responseType: "offTopic",
      text: "A poem",
    });

    expect((await gardener.askQuestion(question)).text).toMatch(
      /^I can only help with gardening/
    );
  });
});
