import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { badges } from "@gharsa/content";

import { buildProduct } from "../../../domain/src/test-utils/shop";
import { writeContent } from "../../../scripts/admin/writeContent";
import { createSolidImage } from "../../support/createSolidImage";
import { runCallable } from "../../support/createTestServer";
import {
  buildCareLogCreation,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildSpaceCreation,
} from "../../support/gardenMutations";
import { buildChallenge } from "../achievements/setUpScoring";

export const DISPLAY_NAME = "Zubaida";
/** Every note, caption, comment and question of the user contains it. */
export const PRIVATE_TEXT = "my secret basil";
export const CONTACT_DETAILS = {
  name: "Zubaida Mansour",
  phone: "01098765432",
  address: "7 Jasmine Lane",
  notes: PRIVATE_TEXT,
};

function createActor(server, functions, uid: string) {
  const callFunction = (name, data = {}) =>
    runCallable(functions[name], data, { uid });

  async function uploadPhoto() {
    const image = await createSolidImage(8, 8).png().toBuffer();
    return (
      await callFunction("uploadMedia", { base64: image.toString("base64") })
    ).url;
  }

  return {
    uid,
    callFunction,
    uploadPhoto,
    setRole: (role) => server.auth.setCustomUserClaims(uid, { role }),
    async createPost(caption, challengeId = null) {
      const postId = randomUUID();
      const photos = [{ url: await uploadPhoto() }];
      await callFunction("acceptCommunityRules");
      await callFunction("createPost", {
        postId,
        photos,
        caption,
        challengeId,
      });
      return postId;
    },
    /** Comments on, likes and reports the post. */
    async reactToPost(postId, text) {
      await callFunction("createComment", {
        postId,
        commentId: randomUUID(),
        text,
      });
      await server.firestore
        .doc(`posts/${postId}/likes/${uid}`)
        .set({ userId: uid, postId });
      await callFunction("createReport", {
        target: { type: "post", postId },
        reason: "spam",
      });
    },
  };
}

async function addGarden({ firestore }, user) {
  const space = buildSpaceCreation({ name: PRIVATE_TEXT });
  const plant = buildPlantCreation(space.id);
  const userRef = firestore.doc(`users/${user.uid}`);
  await userRef.set({
    displayName: DISPLAY_NAME,
    timeZone: "UTC",
    avatarUrl: await user.uploadPhoto(),
  });
  for (const { collection, id, record } of [
    space,
    plant,
    buildCareLogCreation(plant.id, { at: Date.now(), note: PRIVATE_TEXT }),
    buildGrowthEntryCreation(plant.id, { photoUrl: await user.uploadPhoto() }),
  ]) {
    await userRef
      .collection(collection)
      .doc(id)
      .set({ ...record, updatedAt: FieldValue.serverTimestamp() });
  }
  // No document references this one.
  await user.uploadPhoto();
}

async function addReportedAnswer(user) {
  const messageId = randomUUID();
  await user.callFunction("assistantAsk", {
    messageId,
    text: `How often do I water ${PRIVATE_TEXT}?`,
    language: "en",
    timeZone: "UTC",
  });
  await user.callFunction("createReport", {
    target: { type: "assistantAnswer", messageId },
    reason: "incorrect",
  });
}

/** Returns the id of the other user's post. */
async function addCommunityActivity(
  { firestore, getCurrentTime },
  user,
  otherUser
) {
  const { id: challengeId, ...challenge } = buildChallenge({
    startsAt: 0,
    endsAt: getCurrentTime() + 1,
  });
  await firestore.doc(`challenges/${challengeId}`).set(challenge);
  await firestore.doc(`users/${otherUser.uid}`).set({ displayName: "Nour" });

  const ownPostId = await user.createPost(PRIVATE_TEXT, challengeId);
  const otherPostId = await otherUser.createPost("Lemons");
  await user.reactToPost(otherPostId, PRIVATE_TEXT);
  await otherUser.reactToPost(ownPostId, "Lovely");
  for (const [followerId, followeeId] of [
    [user.uid, otherUser.uid],
    [otherUser.uid, user.uid],
  ]) {
    await firestore
      .doc(`follows/${followerId}_${followeeId}`)
      .set({ followerId, followeeId });
  }
  for (const [blockerId, blockedUserId] of [
    [user.uid, "omar"],
    ["omar", user.uid],
  ]) {
    await firestore
      .doc(`users/${blockerId}/blockedUsers/${blockedUserId}`)
      .set({ blockedUserId });
  }
  return otherPostId;
}

async function addModerationRecords({ firestore }, user, otherUser) {
  const { docs } = await firestore
    .collection("moderationCases")
    .where("userId", "==", otherUser.uid)
    .get();
  await Promise.all([
    user.setRole("moderator"),
    otherUser.setRole("moderator"),
  ]);
  await user.callFunction("resolveReports", {
    actionId: randomUUID(),
    caseId: docs[0].id,
    resolution: "dismiss",
  });
  await otherUser.callFunction("setSuspension", {
    actionId: randomUUID(),
    userId: user.uid,
    isSuspended: true,
  });
}

async function addOperatorRecords(shop, user) {
  const product = buildProduct({
    id: randomUUID(),
    photos: [await user.uploadPhoto()],
  });
  await user.setRole("store");
  await user.callFunction("saveProduct", { ...product, initialStock: 10 });
  await user.callFunction("adjustStock", {
    adjustmentId: randomUUID(),
    productId: product.id,
    delta: 1,
  });
  const order = await shop.placeOrder([[product, 1]]);
  await user.callFunction("updateOrderStatus", {
    orderId: order.id,
    expectedStatus: "placed",
    status: "confirmed",
    cashCollectedMinor: null,
  });
  return product;
}

/** Gives a new user data in every collection, as a gardener and as staff. */
export async function populateAccount(shop, functions) {
  const server = shop.getServer();
  const { uid, email } = await shop.createUser(null);
  const user = createActor(server, functions, uid);
  const otherUser = createActor(
    server,
    functions,
    (await shop.createUser(null)).uid
  );

  await writeContent(server.firestore, { badges });
  await user.callFunction("requestCode", { email });
  await addGarden(server, user);
  await addReportedAnswer(user);
  const otherPostId = await addCommunityActivity(server, user, otherUser);
  await addModerationRecords(server, user, otherUser);
  const product = await addOperatorRecords(shop, user);
  const deliveredOrder = await shop.advanceOrder(
    await shop.placeOrder([[product, 1]], { uid, ...CONTACT_DETAILS }),
    "confirmed",
    "out_for_delivery",
    "delivered"
  );

  return {
    uid,
    email,
    otherUid: otherUser.uid,
    otherPostId,
    product,
    deliveredOrder,
  };
}
