import { fireEvent, screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  fillField,
  flushPendingWork,
  pressBackInSheet,
  pressControl,
  runExternalEvent,
} from "@/test-utils";
import {
  attachPhoto,
  JASMINE_REPLY,
  openChat,
  sendText,
} from "@/test-utils/assistantFixtures";

import { AssistantScreen } from ".";

const DIAGNOSES = [
  {
    problemId: "aphids",
    confidence: 0.78,
    name: "Aphids",
    symptoms: "Green insects.",
    steps: ["Wash them off.", "Use soap."],
    prevention: "Check weekly.",
  },
  {
    problemId: "thrips",
    confidence: 0.44,
    name: "Thrips",
    symptoms: "Silver streaks.",
    steps: ["Hang traps."],
    prevention: "Remove weeds.",
  },
];

describe("Identify", () => {
  it("sends the photo that was taken from the viewfinder", async () => {
    const { identifyPlant } = await openChat({ modelStatus: "granted" });
    await pressControl("Identify", "radio");
    await pressControl("Photograph the plant");
    await pressControl("Choose from gallery");

    await pressControl("Send");

    expect(identifyPlant.mock.lastCall[0].photoBase64).toBe("/9j/AAAA");
  });

  it("shows each match with its confidence", async () => {
    await openChat({
      modelStatus: "granted",
      reply: JASMINE_REPLY,
    });
    await attachPhoto();

    await pressControl("Send");

    expect(
      screen.getByRole("button", { name: "Arabian jasmine" })
    ).toHaveTextContent(/86%/);
    expect(screen.getByRole("button", { name: "Lemon" })).toHaveTextContent(
      /41%/
    );
  });

  it("sends a text without a photo as a question", async () => {
    const { assistantAsk } = await openChat({ modelStatus: "granted" });
    await pressControl("Identify", "radio");

    await sendText("Is it safe for cats?");

    expect(assistantAsk.mock.lastCall[0].text).toBe("Is it safe for cats?");
  });

  it("cannot be sent after the previewed photo is removed", async () => {
    await openChat({ modelStatus: "granted" });
    await attachPhoto();

    await pressControl("Remove photo");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it.each([
    ["a new chat", []],
    ["a chat with messages", [{}]],
  ])("says once in %s that there is no model", async (_title, history) => {
    await openChat({ history });

    await pressControl("Add a photo");

    expect(
      screen.getByText(/^Photo recognition is unavailable/)
    ).toBeOnTheScreen();
  });

  it("offers the catalogue without a model", async () => {
    await openChat();
    await pressControl("Identify", "radio");

    await pressControl("Search the catalogue");

    expect(
      screen.getByRole("heading", { name: "Catalogue" })
    ).toBeOnTheScreen();
  });
});

describe("consent to the model", () => {
  it("is asked for before a photo leaves the phone", async () => {
    const { identifyPlant } = await openChat({
      modelStatus: "undetermined",
      reply: JASMINE_REPLY,
    });
    await attachPhoto();
    await pressControl("Send");
    expect(identifyPlant).not.toHaveBeenCalled();

    await pressControl("Allow");

    expect(screen.getByText(JASMINE_REPLY.text)).toBeOnTheScreen();
  });

  it("when declined, lets a description go without its photo", async () => {
    const { diagnosePlant } = await openChat({ modelStatus: "undetermined" });
    await pressControl("Diagnose", "radio");
    await attachPhoto();
    await sendText("Sticky leaves");

    await pressControl("Don’t allow");
    await pressControl("Send without the photo");

    expect(diagnosePlant).toHaveBeenCalledTimes(1);
    expect(diagnosePlant.mock.lastCall[0]).not.toHaveProperty("photoBase64");
  });

  it("when declined, still gets a question its built-in answer", async () => {
    const { assistantAsk } = await openChat({ modelStatus: "undetermined" });
    assistantAsk.mockRejectedValueOnce(
      new BackendError({ code: "assistantConsentRequired" })
    );
    await sendText("Can I graft a fig?");

    await pressControl("Don’t allow");

    expect(screen.getByText("Every 3 days.")).toBeOnTheScreen();
  });

  it("can be withdrawn", async () => {
    const { setAssistantConsent } = await openChat({ modelStatus: "granted" });
    await pressControl("Suggestions and settings");
    const consentSwitch = screen.getByRole("switch", {
      name: "Use the AI model",
    });

    fireEvent(consentSwitch, "valueChange", false);
    await flushPendingWork();

    expect(setAssistantConsent).toHaveBeenCalledWith({ isGranted: false });
    expect(consentSwitch).not.toBeChecked();
  });
});

describe("Diagnose", () => {
  it("shows the confidence, numbered steps and that it is a suggestion", async () => {
    await openChat({ reply: { mode: "diagnose", diagnoses: DIAGNOSES } });
    await pressControl("Diagnose", "radio");

    await sendText("Sticky leaves");

    expect(screen.getByText("78%")).toBeOnTheScreen();
    expect(screen.getAllByRole("listitem")[1]).toHaveTextContent("2Use soap.");
    expect(screen.getByText(/^This is a suggestion/)).toBeOnTheScreen();
  });

  async function openChatAboutTomato() {
    const assistant = await openChat();
    const { navigation } = screen.UNSAFE_getByType(AssistantScreen).props;
    await runExternalEvent(() =>
      navigation.push("Assistant", {
        mode: "diagnose",
        catalogPlantId: "tomato",
      })
    );
    return assistant;
  }

  it("asks before Back discards a typed description", async () => {
    await openChatAboutTomato();
    await fillField("Message to Rayhan", "Sticky leaves");

    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("is about the plant that another screen opened it for", async () => {
    const { diagnosePlant } = await openChatAboutTomato();

    await sendText("Sticky leaves");

    expect(diagnosePlant.mock.lastCall[0].catalogPlantId).toBe("tomato");
  });

  it("is about no plant once the selected plant is cleared", async () => {
    const { diagnosePlant } = await openChatAboutTomato();
    await pressControl("Ask about any plant");

    await sendText("Sticky leaves");

    expect(diagnosePlant.mock.lastCall[0].catalogPlantId).toBeUndefined();
  });

  it("expands a less likely issue", async () => {
    await openChat({ history: [{ mode: "diagnose", diagnoses: DIAGNOSES }] });

    await pressControl("Thrips");

    expect(screen.getByText("Hang traps.")).toBeOnTheScreen();
  });
});

describe("the symptom picker", () => {
  async function openLeafSymptoms() {
    const assistant = await openChat();
    await pressControl("Diagnose", "radio");
    await pressControl("Leaves");
    return assistant;
  }

  async function openPickerFromHistory() {
    const assistant = await openChat({ history: [{}] });
    await pressControl("Diagnose", "radio");
    await pressControl("Pick the symptoms");
    return assistant;
  }

  it("returns to the chosen symptoms on Android's back button", async () => {
    await openLeafSymptoms();
    await pressControl("Yellowing", "checkbox");
    await pressControl("Continue");

    await pressBackInSheet();

    expect(screen.getByRole("checkbox", { name: "Yellowing" })).toBeChecked();
  });

  it("returns to the plant parts on Android's back button", async () => {
    await openPickerFromHistory();
    await pressControl("Leaves");

    await pressBackInSheet();

    expect(screen.getByText("Where is the problem?")).toBeOnTheScreen();
  });

  it("closes from its first step on Android's back button", async () => {
    await openPickerFromHistory();

    await pressBackInSheet();

    expect(screen.queryByText("Where is the problem?")).not.toBeOnTheScreen();
  });

  it("sends the symptoms of several parts, the soil and the plant", async () => {
    const { diagnosePlant } = await openPickerFromHistory();
    await pressControl("Leaves");
    await pressControl("Yellowing", "checkbox");
    await pressControl("Another part");
    await pressControl("Stem");
    await pressControl("Soft rot", "checkbox");
    await pressControl("Continue");
    await pressControl("Soggy soil", "radio");
    await pressControl("Basil", "radio");

    await pressControl("Find the cause");

    expect(diagnosePlant.mock.lastCall[0]).toMatchObject({
      catalogPlantId: "basil",
      symptoms: {
        soil: "soggy",
        signs: [
          { part: "leaves", symptom: "yellowing" },
          { part: "stem", symptom: "rot" },
        ],
      },
    });
  });

  it("does not continue once the only symptom is deselected", async () => {
    await openLeafSymptoms();
    await pressControl("Yellowing", "checkbox");

    await pressControl("Yellowing", "checkbox");

    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });
});
