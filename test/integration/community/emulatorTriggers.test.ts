import { randomUUID } from "node:crypto";

import { connectAdmin } from "../../../dev/seed/connectAdmin";
import { createEmulatorAccount } from "../../support/createEmulatorAccount";
import { waitForAssertion } from "../../support/waitForAssertion";

const { firestore } = connectAdmin();
const authorId = randomUUID();
const profileRef = firestore.doc(`profiles/${authorId}`);

let reader;
beforeAll(async () => {
  reader = await createEmulatorAccount();
  await profileRef.set({});
});
afterAll(() => Promise.all([reader.closeConnections(), firestore.terminate()]));

const readFields = async (ref) => (await ref.get()).data();

it("publishes a user's name in the Functions emulator", async () => {
  await firestore.doc(`users/${authorId}`).set({ displayName: "Nour" });

  await waitForAssertion(async () => {
    expect(await readFields(profileRef)).toMatchObject({ displayName: "Nour" });
  });
});

it("counts posts, likes and comments in the Functions emulator", async () => {
  const postRef = firestore.doc(`posts/${randomUUID()}`);
  await postRef.set({
    userId: authorId,
    photos: [`/serveMedia/${"0".repeat(32)}`],
    caption: "",
    challengeId: null,
    likeCount: 0,
    commentCount: 0,
    hidden: false,
    createdAt: 0,
  });

  await reader.backend.communityRemote.setLike(reader.uid, postRef.id, true);
  await postRef.collection("comments").add({ hidden: false });

  await waitForAssertion(async () => {
    expect(await readFields(postRef)).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
    expect(await readFields(profileRef)).toMatchObject({ postCount: 1 });
  }).finally(() => postRef.delete());
});

it("ends a follow after a block in the Functions emulator", async () => {
  const remote = reader.backend.communityRemote;
  await remote.setFollow(reader.uid, authorId, true);

  await remote.setBlock(reader.uid, authorId, true);

  await waitForAssertion(async () => {
    expect(await readFields(profileRef)).toMatchObject({ followerCount: 0 });
  });
});
