import { createHash } from "node:crypto";

import { callableRequestSchemas } from "@gharsa/domain";

import { createFunctions } from "../../../functions/src/createFunctions";
import { runCallable } from "../../support/createTestServer";
import { setUpShop } from "../shop/setUpShop";

import {
  CONTACT_DETAILS,
  DISPLAY_NAME,
  populateAccount,
  PRIVATE_TEXT,
} from "./populateAccount";
import {
  deliverEvents,
  findPathsContaining,
  scanDocuments,
} from "./scanDatabase";

const shop = setUpShop();

describe("a deletion that is interrupted and repeated", () => {
  let account;
  let initialScan;
  let finalScan;

  beforeAll(async () => {
    const { firestore } = shop.getServer();
    const functions = createFunctions(shop.getServer());
    const runTriggersSince = async (earlierScan) =>
      deliverEvents(
        functions,
        firestore,
        earlierScan,
        await scanDocuments(firestore)
      );

    account = await populateAccount(shop, functions);
    await runTriggersSince(new Map());
    initialScan = await scanDocuments(firestore);

    const requestDeletion = () =>
      runCallable(functions.deleteUserAccount, {}, account);
    jest
      .spyOn(firestore, "recursiveDelete")
      .mockRejectedValueOnce(new Error("Interrupted"));
    await requestDeletion().then(
      () =>
        Promise.reject(new Error("The first deletion was not interrupted.")),
      requestDeletion
    );

    await runTriggersSince(initialScan);
    // The events of the earlier writes can be delivered again, and late.
    await deliverEvents(functions, firestore, new Map(), initialScan);
    finalScan = await scanDocuments(firestore);
  }, 180_000);

  it("starts with the user in every collection", () => {
    const collectionIds = findPathsContaining(initialScan, [account.uid]).map(
      (path) => path.split("/").at(-2)
    );

    expect([...new Set(collectionIds)].sort()).toEqual([
      "assistantMessages",
      "badges",
      "blockedUsers",
      "careDays",
      "careLogs",
      "challengeEntries",
      "comments",
      "follows",
      "growthEntries",
      "likes",
      "media",
      "moderationActions",
      "moderationCases",
      "orders",
      "plants",
      "pointEvents",
      "posts",
      "profiles",
      "reports",
      "scores",
      "serverState",
      "spaces",
      "stockAdjustments",
      "suspensions",
      "users",
    ]);
  });

  it("leaves the uid in the marker only", () => {
    expect(findPathsContaining(finalScan, [account.uid])).toEqual([
      `deletedUsers/${account.uid}`,
    ]);
  });

  it("leaves no name, address, phone number or text of the user", () => {
    const personalTexts = [
      account.email,
      DISPLAY_NAME,
      PRIVATE_TEXT,
      CONTACT_DETAILS.address,
      CONTACT_DETAILS.phone.slice(-7),
    ];

    expect(findPathsContaining(finalScan, personalTexts)).toEqual([]);
  });

  it("leaves none of the user's photos, and no link to one", () => {
    const mediaIds = [...initialScan.values()]
      .filter((snapshot) => snapshot.get("ownerUid") === account.uid)
      .map(({ id }) => id);

    expect(mediaIds).toHaveLength(4);
    expect(findPathsContaining(finalScan, mediaIds)).toEqual([]);
  });

  it("leaves no rate limit counter of the user", () => {
    const keyHashes = Object.keys(callableRequestSchemas).map((name) =>
      createHash("sha256").update(`${name}:${account.uid}`).digest("hex")
    );

    expect(findPathsContaining(initialScan, keyHashes)).not.toEqual([]);
    expect(findPathsContaining(finalScan, keyHashes)).toEqual([]);
  });

  it("leaves no sign-in code", () => {
    expect(findPathsContaining(initialScan, ["authCodes/"])).toHaveLength(1);
    expect(findPathsContaining(finalScan, ["authCodes/"])).toEqual([]);
  });

  it("deletes the Auth user", async () => {
    await expect(
      shop.getServer().auth.getUserByEmail(account.email)
    ).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  it("corrects the counts of another gardener's post", () => {
    const path = `posts/${account.otherPostId}`;

    expect(initialScan.get(path).data()).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
    expect(finalScan.get(path).data()).toMatchObject({
      likeCount: 0,
      commentCount: 0,
    });
  });

  it("corrects the counts of another gardener's profile", () => {
    const path = `profiles/${account.otherUid}`;

    expect(initialScan.get(path).data()).toMatchObject({
      followerCount: 1,
      followingCount: 1,
    });
    expect(finalScan.get(path).data()).toMatchObject({
      followerCount: 0,
      followingCount: 0,
      postCount: 1,
    });
  });

  it("keeps a delivered order's items and cash", () => {
    const { id, items, totalMinor } = account.deliveredOrder;

    expect(finalScan.get(`orders/${id}`).data()).toMatchObject({
      status: "delivered",
      items,
      cashCollectedMinor: totalMinor,
    });
  });

  it("keeps every report and audit record", () => {
    const prefixes = ["reports/", "moderationActions/", "stockAdjustments/"];

    expect(findPathsContaining(finalScan, prefixes).sort()).toEqual(
      findPathsContaining(initialScan, prefixes).sort()
    );
  });

  it("keeps the product photo that the user uploaded as an operator", () => {
    const mediaId = account.product.photos[0].split("/").at(-1);

    expect(finalScan.has(`media/${mediaId}/variants/full`)).toBe(true);
  });
});
