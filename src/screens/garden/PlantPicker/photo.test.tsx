import { screen } from "@testing-library/react-native";

import { pressControl } from "@/test-utils";
import {
  JASMINE_REPLY,
  openChat,
  renderAppWithAssistant,
} from "@/test-utils/assistantFixtures";
import { listServerGrowthEntries } from "@/test-utils/growthFixtures";

const COPY_URL = `/serveMedia/${"c".repeat(32)}`;
const ENTRY_WITH_PHOTO = {
  at: "2027-05-16",
  photoUrl: expect.stringMatching(/^\/serveMedia\//),
};

describe("Add plant from a photo", () => {
  async function startFromPhoto(modelStatus) {
    const assistant = await renderAppWithAssistant({
      modelStatus,
      reply: JASMINE_REPLY,
    });
    await pressControl("Add a plant to Balcony");
    await pressControl("Start from a photo");
    await pressControl("Choose from gallery");
    return assistant;
  }

  it("adds a match, with the photo as its first growth entry", async () => {
    const { services } = await startFromPhoto("granted");

    await pressControl("Add Arabian jasmine to garden");
    await pressControl("Add to garden");

    expect(
      screen.getByRole("button", { name: "Water Arabian jasmine now" })
    ).toBeOnTheScreen();
    expect(listServerGrowthEntries(services)).toMatchObject([ENTRY_WITH_PHOTO]);
  });

  it("keeps the photo when recognition is unavailable", async () => {
    const { services } = await startFromPhoto("unavailable");
    expect(
      screen.getByText("Photo recognition is unavailable.")
    ).toBeOnTheScreen();

    await pressControl("Basil");
    await pressControl("Add to garden");

    expect(listServerGrowthEntries(services)).toMatchObject([ENTRY_WITH_PHOTO]);
  });

  it("adds no growth entry after the photo is removed", async () => {
    const { services } = await startFromPhoto("granted");
    await pressControl("Add Lemon to garden");

    await pressControl("Remove photo");
    await pressControl("Add to garden");

    expect(
      screen.getByRole("button", { name: "Water Lemon now" })
    ).toBeOnTheScreen();
    expect(listServerGrowthEntries(services)).toEqual([]);
  });
});

describe("Add plant from the chat", () => {
  it.each([
    ["a match", ["Add Lemon to garden"]],
    ["a plant that was not among the matches", ["None of these", "Basil"]],
  ])("gives %s a copy of the message's photo", async (_kind, controls) => {
    const { services } = await openChat({ history: [JASMINE_REPLY] });
    services.backend.callables.copyAssistantPhoto = () => ({ url: COPY_URL });
    for (const control of controls) await pressControl(control);

    await pressControl("Add to garden");

    expect(listServerGrowthEntries(services)).toMatchObject([
      { photoUrl: COPY_URL },
    ]);
  });

  it("keeps the form open when the photo cannot be copied", async () => {
    await openChat({ history: [JASMINE_REPLY] });
    await pressControl("Add Lemon to garden");

    await pressControl("Add to garden");

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add to garden" })).toBeEnabled();
  });
});
