import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import { fillField, pressControl } from "@/test-utils";
import {
  buildChallenge,
  createAchievementsServices,
} from "@/test-utils/achievementsFixtures";
import { renderCommunity } from "@/test-utils/communityFixtures";

const CHALLENGE = buildChallenge();
const TEXTS_BY_LABEL = {
  "Title in Arabic": "نبتة من عُقلة",
  "Description in Arabic": "أرِنا جذورها.",
  "Title in English": "Cuttings",
  "Description in English": "Show us its roots.",
};

async function openEditor(controlName) {
  const services = createAchievementsServices({ challenges: [CHALLENGE] });
  const { auth, callables, achievementsRemote } = services.backend;
  auth.refreshRole.mockResolvedValue("moderator");
  callables.saveChallenge = jest.fn(async (challenge) => {
    achievementsRemote.data.challenges = [challenge];
  });
  callables.deleteChallenge = jest.fn(async () => {
    achievementsRemote.data.challenges = [];
  });

  await renderCommunity(services);
  for (const name of ["Moderation", "Challenges", controlName])
    await pressControl(name);
  return callables;
}

async function fillNewChallenge() {
  const callables = await openEditor("New challenge");
  for (const [label, text] of Object.entries(TEXTS_BY_LABEL))
    await fillField(label, text);
  return callables;
}

describe("the challenge editor", () => {
  it("creates a week-long challenge in both languages", async () => {
    const { saveChallenge } = await fillNewChallenge();
    await pressControl("Basil", "radio");

    await pressControl("Save");

    expect(saveChallenge).toHaveBeenCalledWith({
      id: expect.any(String),
      titleAr: "نبتة من عُقلة",
      titleEn: "Cuttings",
      descriptionAr: "أرِنا جذورها.",
      descriptionEn: "Show us its roots.",
      cover: "basil",
      points: 50,
      startsAt: Date.parse("2027-05-16T00:00+03:00"),
      endsAt: Date.parse("2027-05-23T00:00+03:00"),
    });
    expect(await screen.findByText("Cuttings")).toBeOnTheScreen();
  });

  it("retries a failed save under the same id", async () => {
    const { saveChallenge } = await fillNewChallenge();
    saveChallenge.mockRejectedValueOnce(new BackendError({ code: "timeout" }));
    await pressControl("Save");

    await pressControl("Save");

    expect(saveChallenge.mock.calls[1]).toEqual(saveChallenge.mock.calls[0]);
  });

  it("changes only what was edited", async () => {
    const { saveChallenge } = await openEditor(/First bloom/);
    await fillField("Points", "٧٥");

    await pressControl("Save");

    expect(saveChallenge).toHaveBeenCalledWith({ ...CHALLENGE, points: 75 });
  });

  it("previews the title as it is typed", async () => {
    await openEditor("New challenge");

    await fillField("Title in English", "Cuttings");

    expect(screen.getByRole("heading", { name: "Cuttings" })).toBeOnTheScreen();
  });

  it("requires a title in each language", async () => {
    await openEditor(/First bloom/);
    await fillField("Title in Arabic", " ");

    await pressControl("Save");

    expect(
      screen.getByText("Give the challenge a title in this language.")
    ).toBeOnTheScreen();
  });

  it("deletes a challenge after a confirmation, despite unsaved edits", async () => {
    await openEditor(/First bloom/);
    await fillField("Points", "75");
    await pressControl("Delete challenge");

    await pressControl("Delete");

    expect(
      await screen.findByText("No challenge is running")
    ).toBeOnTheScreen();
  });
});
