import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { openTab, pressControl } from "@/test-utils";

import { createEmulatorAccount } from "../support/createEmulatorAccount";
import { launchOnEmulators } from "../support/launchOnEmulators";

const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

const postId = randomUUID();

let accounts;
beforeAll(async () => {
  accounts = await Promise.all(
    Array.from({ length: 4 }, () => createEmulatorAccount())
  );
});
afterAll(async () => {
  await accounts[0].backend.callFunction("deletePost", { postId });
  await Promise.all(accounts.map((account) => account.closeConnections()));
});

it("hides a post that three users report, and shows it in the moderator's queue", async () => {
  const [author, ...reporters] = accounts;
  const caption = `Cheap seeds ${postId}`;
  await author.backend.callFunction("acceptCommunityRules", {});
  await author.backend.callFunction("createPost", {
    postId,
    caption,
    challengeId: null,
    photos: [await author.media.upload({ base64: ONE_PIXEL_PNG })],
  });

  for (const { backend } of reporters) {
    expect(await backend.communityRemote.fetchPost(postId)).toMatchObject({
      caption,
    });
    await backend.callFunction("createReport", {
      target: { type: "post", postId },
      reason: "spam",
    });
  }
  await launchOnEmulators({ claims: { role: "moderator" } });
  await openTab("Community");
  await pressControl("Moderation");

  expect(await screen.findByText(caption)).toBeOnTheScreen();
  screen.unmount();
  expect(
    await reporters[0].backend.communityRemote.fetchPost(postId)
  ).toBeNull();
});
