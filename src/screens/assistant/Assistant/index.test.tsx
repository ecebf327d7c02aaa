import { fireEvent, screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  bringAppToForeground,
  fillField,
  flushPendingWork,
  openTab,
  pressControl,
  runExternalEvent,
} from "@/test-utils";
import {
  openChat,
  QUOTA_RESET_AT,
  renderAppWithAssistant,
  sendText,
} from "@/test-utils/assistantFixtures";

const LIMIT_NOTICE =
  "You have used today’s 30 questions. You can ask again tomorrow at 12:00 am.";

function getInput() {
  return screen.getByLabelText("Message to Rayhan");
}

describe("Ask", () => {
  it("shows the answer", async () => {
    await openChat();

    await sendText("When do I water basil?");

    expect(screen.getByText("Every 3 days.")).toBeOnTheScreen();
  });

  it("empties the input once the question is sent", async () => {
    await openChat();

    await sendText("When do I water basil?");

    expect(getInput()).toHaveDisplayValue("");
  });

  it("decrements the questions left", async () => {
    await openChat({ usedCount: 2 });

    await sendText("When do I water basil?");

    expect(screen.getByText("27 questions left today")).toBeOnTheScreen();
  });

  it("shows the questions left after an answer, although the first count failed", async () => {
    const { getAssistantStatus } = await renderAppWithAssistant();
    getAssistantStatus.mockRejectedValueOnce(
      new BackendError({ code: "timeout" })
    );
    await openTab("Assistant");

    await sendText("When do I water basil?");

    expect(screen.getByText("29 questions left today")).toBeOnTheScreen();
  });

  it("sends a suggested question with the garden's summary", async () => {
    const { assistantAsk } = await openChat();

    await pressControl("What needs water today?");

    expect(assistantAsk.mock.lastCall[0]).toMatchObject({
      text: "What needs water today?",
      garden: {
        plantCount: 1,
        dueCount: 0,
        plants: [
          {
            catalogPlantId: "basil",
            spaceName: "Balcony",
            dueDate: "2027-05-19",
          },
        ],
      },
    });
  });

  it("sends a related question as a follow-up to the last answer", async () => {
    const { assistantAsk } = await openChat({
      history: [{ id: "previous", relatedQuestions: ["And how much sun?"] }],
    });

    await pressControl("And how much sun?");

    expect(assistantAsk.mock.lastCall[0]).toMatchObject({
      text: "And how much sun?",
      previousMessageId: "previous",
    });
  });

  it.each([
    ["Basil guide", "Add to garden"],
    ["My basil", "Water now"],
  ])("opens the link %s", async (link, expectedAction) => {
    await openChat({
      history: [{ links: [{ type: "catalogPlant", catalogPlantId: "basil" }] }],
    });

    await pressControl(link);

    expect(
      screen.getByRole("button", { name: expectedAction })
    ).toBeOnTheScreen();
  });

  it("links two plants, and the others on request", async () => {
    const links = ["basil", "tomato", "lemon"].map((catalogPlantId) => ({
      type: "catalogPlant",
      catalogPlantId,
    }));
    await openChat({ history: [{ links }] });
    expect(screen.queryByText("Lemon guide")).not.toBeOnTheScreen();

    await pressControl("More plants");

    expect(screen.getByText("Lemon guide")).toBeOnTheScreen();
  });

  it("disables Send while an answer is pending", async () => {
    const { assistantAsk } = await openChat();
    assistantAsk.mockReturnValue(new Promise(() => {}));

    await sendText("First");
    await fillField("Message to Rayhan", "Second");

    expect(
      screen.getByRole("progressbar", { name: "Rayhan is thinking" })
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("keeps a question of 1,001 characters, and names the limit", async () => {
    const { assistantAsk } = await openChat();

    await sendText("a".repeat(1001));

    expect(screen.getByText("Use at most 1000 characters.")).toBeOnTheScreen();
    expect(screen.getByText("1001/1000")).toBeOnTheScreen();
    expect(assistantAsk).not.toHaveBeenCalled();
  });

  it("writes an Arabic answer right to left in the English app", async () => {
    await openChat({ history: [{ text: "كل ثلاثة أيام." }] });

    expect(screen.getByText("كل ثلاثة أيام.")).toHaveStyle({
      textAlign: "right",
      writingDirection: "rtl",
    });
  });

  it("reports an answer", async () => {
    const { services } = await openChat({ history: [{ id: "reported" }] });
    const createReport = jest.fn(() => null);
    services.backend.callables.createReport = createReport;

    await pressControl("Report answer");
    await pressControl("Wrong information", "radio");
    await pressControl("Send report");

    expect(createReport).toHaveBeenCalledWith({
      target: { type: "assistantAnswer", messageId: "reported" },
      reason: "incorrect",
    });
  });
});

describe("a message that timed out", () => {
  async function sendWithTimeout() {
    const assistant = await openChat();
    assistant.assistantAsk.mockRejectedValueOnce(
      new BackendError({ code: "timeout" })
    );
    await sendText("When do I water basil?");
    return assistant;
  }

  it("is retried under the same id", async () => {
    const { assistantAsk } = await sendWithTimeout();
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();

    await pressControl("Retry");

    const [firstCall, secondCall] = assistantAsk.mock.calls;
    expect(secondCall).toEqual(firstCall);
    expect(screen.getByText("Every 3 days.")).toBeOnTheScreen();
  });

  it("can be deleted", async () => {
    await sendWithTimeout();

    await pressControl("Delete");

    expect(screen.queryByText("When do I water basil?")).not.toBeOnTheScreen();
  });
});

describe("the input", () => {
  it("aligns an Arabic question to the right in the English app", async () => {
    await openChat();

    await fillField("Message to Rayhan", "متى أسقي الريحان؟");

    expect(getInput()).toHaveStyle({ textAlign: "right" });
  });

  it("is disabled offline, and keeps its text", async () => {
    const { services } = await openChat();
    await fillField("Message to Rayhan", "Half a question");

    await runExternalEvent(() => services.network.setValue(false));

    expect(screen.getByText(/Rayhan needs a connection/)).toBeOnTheScreen();
    expect(getInput()).toBeDisabled();
    expect(getInput()).toHaveDisplayValue("Half a question");
  });

  it("is disabled after message 30, with the reset time", async () => {
    await openChat({ usedCount: 29 });

    await sendText("The last one");

    expect(screen.getByText(LIMIT_NOTICE)).toBeOnTheScreen();
    expect(getInput()).toBeDisabled();
  });

  it("shows the limit that another phone has reached", async () => {
    const { assistantAsk, getAssistantStatus } = await openChat();
    const resetAt = QUOTA_RESET_AT;
    assistantAsk.mockRejectedValue(
      new BackendError({ code: "assistantDailyLimit", resetAt })
    );
    getAssistantStatus.mockReturnValue({
      modelStatus: "unavailable",
      quota: { usedCount: 30, resetAt },
    });

    await sendText("One too many");

    expect(screen.getByText(LIMIT_NOTICE)).toBeOnTheScreen();
  });

  it("is enabled again at midnight", async () => {
    const { services } = await openChat({ usedCount: 30 });

    services.clock.setNow(QUOTA_RESET_AT);
    await bringAppToForeground();

    expect(screen.getByText("30 questions left today")).toBeOnTheScreen();
    expect(getInput()).toBeEnabled();
  });
});

describe("the history", () => {
  it("loads the older page at the top, from the oldest loaded message", async () => {
    const history = Array.from({ length: 20 }, (_item, index) => ({
      id: `message-${index}`,
    }));
    const { services } = await openChat({ history });
    await sendText("A message that lengthens the first page");

    fireEvent(screen.getByLabelText("Conversation"), "startReached");
    await flushPendingWork();

    const [, cursor] =
      services.backend.assistantRemote.fetchMessages.mock.lastCall;
    expect(cursor.id).toBe("message-14");
  });

  it("can be retried after it fails to load", async () => {
    const { services } = await renderAppWithAssistant({ history: [{}] });
    services.backend.assistantRemote.fetchMessages.mockRejectedValueOnce(
      new BackendError({ code: "unreachable" })
    );
    await openTab("Assistant");

    await pressControl("Retry");

    expect(screen.getByText("Every 3 days.")).toBeOnTheScreen();
  });
});
