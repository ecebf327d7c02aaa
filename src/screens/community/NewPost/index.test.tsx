import { screen } from "@testing-library/react-native";

import {
  buildGrowthEntryCreation,
  buildSpaceWithPlants,
  fillField,
  openTab,
  pressBackInSheet,
  pressControl,
  runExternalEvent,
} from "@/test-utils";
import { buildChallenge } from "@/test-utils/achievementsFixtures";
import {
  buildPost,
  createCommunityServices,
  NO_CONNECTION_MESSAGE,
  rejectAsUnreachable,
  renderCommunity,
} from "@/test-utils/communityFixtures";
import {
  pickPhotoForNewEntry,
  renderGrowthTab,
  TEST_PHOTO_URL,
} from "@/test-utils/growthFixtures";

import { FAKE_PHOTO_URI } from "../../../../dev/fakes/createFakePhotoCapture";

async function openNewPost({
  data = {},
  garden = [],
  challenges = [],
  entries = [],
} = {}) {
  const services = createCommunityServices(data);
  Object.assign(services.backend.achievementsRemote.data, {
    challenges,
    entries,
  });
  await renderCommunity(services, { garden });
  const { callables, communityRemote } = services.backend;
  callables.createPost = jest.fn(({ postId, caption }) => {
    communityRemote.data.posts = [
      buildPost({ id: postId, caption, userId: "salma" }),
    ];
    return null;
  });
  await pressControl("New post");
  return { ...services, callables };
}

async function addGalleryPhotos() {
  await pressControl(/^Add photos/);
  await pressControl(/^Choose from gallery/);
}

async function addGrowthPhoto() {
  await pressControl(/^From growth history/);
  await pressControl(/^Basil/);
  await pressControl(/^Photo /);
}

it("asks for the community rules before the first post", async () => {
  const { callables } = await openNewPost({
    data: { membership: { hasAcceptedRules: false } },
  });
  callables.acceptCommunityRules = () => null;
  expect(screen.queryByLabelText("Caption")).not.toBeOnTheScreen();

  await pressControl("I agree");

  expect(screen.getByLabelText("Caption")).toBeOnTheScreen();
});

it("tells a suspended user why they cannot post", async () => {
  await openNewPost({
    data: { membership: { hasAcceptedRules: true, isSuspended: true } },
  });

  expect(await screen.findByText("Posting is paused")).toBeOnTheScreen();
});

it("requires a photo", async () => {
  await openNewPost();

  await pressControl("Share");

  expect(screen.getByText("Add at least one photo.")).toBeOnTheScreen();
});

describe("with four photos", () => {
  async function openWithFourPhotos() {
    const services = await openNewPost();
    services.photoCapture.pickPhotos = async () =>
      ["A", "B", "C", "D"].map((suffix) => FAKE_PHOTO_URI + suffix);
    await addGalleryPhotos();
    return jest.spyOn(services.media, "upload");
  }

  function getUploadedSuffixes(upload) {
    return upload.mock.calls.map(([{ base64 }]) => base64.at(-1));
  }

  it("offers no further photo", async () => {
    await openWithFourPhotos();

    expect(screen.queryByLabelText("Add photos")).not.toBeOnTheScreen();
  });

  it("offers another photo once one is removed", async () => {
    await openWithFourPhotos();

    await pressControl("Remove photo 1");

    expect(screen.getByLabelText("Add photos")).toBeOnTheScreen();
  });

  it("removes the selected photo", async () => {
    const upload = await openWithFourPhotos();
    await pressControl("Photo 2 of 4", "radio");

    await pressControl("Remove photo 2");
    await pressControl("Share");

    expect(getUploadedSuffixes(upload)).toEqual(["A", "C", "D"]);
  });

  it("publishes the chosen cover first", async () => {
    const upload = await openWithFourPhotos();
    await pressControl("Photo 3 of 4", "radio");

    await pressControl("Make it the cover");
    await pressControl("Share");

    expect(getUploadedSuffixes(upload)).toEqual(["C", "A", "B", "D"]);
  });
});

it("shows the shared post in the feed", async () => {
  await openNewPost();
  await addGalleryPhotos();
  await fillField("Caption", "First tomato");

  await pressControl("Share");

  expect(await screen.findByText("First tomato")).toBeOnTheScreen();
});

describe("a chosen challenge", () => {
  const CHALLENGE = buildChallenge({ titleEn: "First bloom", points: 50 });

  async function chooseChallenge(entries = []) {
    const { callables } = await openNewPost({
      challenges: [CHALLENGE],
      entries,
    });
    await addGalleryPhotos();
    await pressControl(/^First bloom/, "checkbox");
    return callables;
  }

  it("tags the post", async () => {
    const { createPost } = await chooseChallenge();

    await pressControl("Share");

    expect(createPost.mock.lastCall[0].challengeId).toBe(CHALLENGE.id);
  });

  it("is cleared by a second tap", async () => {
    const { createPost } = await chooseChallenge();

    await pressControl(/^First bloom/, "checkbox");
    await pressControl("Share");

    expect(createPost.mock.lastCall[0].challengeId).toBeNull();
  });

  it("adds its points to the post's reward", async () => {
    await chooseChallenge();

    expect(
      screen.getByLabelText("This post earns 55 points")
    ).toBeOnTheScreen();
  });

  it("adds no points once it is completed", async () => {
    await chooseChallenge([
      { challengeId: CHALLENGE.id, userId: "salma", postId: "post" },
    ]);

    expect(screen.getByLabelText("This post earns 5 points")).toBeOnTheScreen();
  });
});

it("shows which photo is uploading", async () => {
  const { media, photoCapture } = await openNewPost();
  photoCapture.pickPhotos = async () => [FAKE_PHOTO_URI, `${FAKE_PHOTO_URI}B`];
  media.upload = jest
    .fn(() => new Promise(() => {}))
    .mockResolvedValueOnce({ url: TEST_PHOTO_URL });
  await addGalleryPhotos();

  await pressControl("Share");

  expect(screen.getByText("Uploading photo 2 of 2")).toBeOnTheScreen();
});

it("does not publish a draft that is discarded during its upload", async () => {
  const { callables, media } = await openNewPost();
  let finishUpload;
  media.upload = () => new Promise((resolve) => (finishUpload = resolve));
  await addGalleryPhotos();
  await pressControl("Share");

  await pressControl("Close");
  await pressControl("Discard");
  await runExternalEvent(() => finishUpload({ url: TEST_PHOTO_URL }));

  expect(callables.createPost).not.toHaveBeenCalled();
});

describe("a growth photo", () => {
  function openWithSyncedPhoto() {
    const garden = buildSpaceWithPlants([{}]);
    const entry = buildGrowthEntryCreation(garden[1].id, {
      photoUrl: TEST_PHOTO_URL,
    });
    return openNewPost({ garden: [...garden, entry] });
  }

  it("can come from another plant after Android's back button", async () => {
    await openWithSyncedPhoto();
    await pressControl(/^From growth history/);
    await pressControl(/^Basil/);

    await pressBackInSheet();

    expect(screen.getByRole("button", { name: /^Basil/ })).toBeOnTheScreen();
  });

  it("is copied by the server once it has synced", async () => {
    const { callables } = await openWithSyncedPhoto();
    await addGrowthPhoto();

    await pressControl("Share");

    expect(callables.createPost.mock.lastCall[0].photos).toEqual([
      { url: TEST_PHOTO_URL, shouldCopy: true },
    ]);
  });

  it("is uploaded separately if it was still queued", async () => {
    const { backend, media, network } = await renderGrowthTab();
    backend.callables.createPost = () => null;
    await runExternalEvent(() => network.setValue(false));
    await pickPhotoForNewEntry();
    await pressControl("Save");
    await openTab("Community");
    await pressControl("New post");
    await addGrowthPhoto();
    await runExternalEvent(() => network.setValue(true));

    await pressControl("Share");

    expect(media.listUrls()).toHaveLength(2);
  });
});

describe("after a lost response", () => {
  async function failFirstAttempt() {
    const services = await openNewPost();
    services.callables.createPost.mockImplementationOnce(rejectAsUnreachable);
    await addGalleryPhotos();
    await fillField("Caption", "First tomato");
    await pressControl("Share");
    return services;
  }

  it("keeps the draft, and says what failed", async () => {
    await failFirstAttempt();

    expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("First tomato");
  });

  it("retries with the same id and the same uploads", async () => {
    const { callables } = await failFirstAttempt();

    await pressControl("Share");

    const [firstCall, secondCall] = callables.createPost.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it("replaces the unconfirmed post if the draft was edited", async () => {
    const { callables } = await failFirstAttempt();
    const { postId } = callables.createPost.mock.lastCall[0];
    callables.deletePost = jest.fn(() => null);
    await fillField("Caption", "First two tomatoes");

    await pressControl("Share");

    expect(callables.deletePost).toHaveBeenCalledWith({ postId });
    expect(await screen.findByText("First two tomatoes")).toBeOnTheScreen();
  });
});
