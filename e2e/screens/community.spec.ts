import { randomUUID } from "node:crypto";

import {
  getFollowPath,
  getSuspensionPath,
  getUserCollectionPath,
} from "@gharsa/domain";

import { connectAdmin } from "../../dev/seed/connectAdmin";
import { seedCommunity } from "../../dev/seed/seedCommunity";
import { createReport } from "../../functions/src/community/createReport";
import { captureLoadStates } from "../support/captureLoadStates";
import { addScenePhoto, openCommunity } from "../support/communitySteps";
import { expect, test } from "../support/test";

const NOUR = { name: "Nour Adel" };
const HIDDEN_COMMENT_TEXT = "Pour bleach on the soil to kill the gnats.";
const QUERY_URL = /:runQuery/;

const { firestore } = connectAdmin();

test.beforeAll(() => seedCommunity(connectAdmin()));

function createHiddenCase(moderatorId) {
  return firestore.collection("moderationCases").add({
    target: { type: "comment", postId: randomUUID(), commentId: randomUUID() },
    userId: "demo-3",
    text: HIDDEN_COMMENT_TEXT,
    questionText: null,
    photos: [],
    hidden: true,
    status: "actioned",
    reasonCounts: { harmfulAdvice: 2 },
    moderatorId,
    createdAt: Date.now(),
  });
}

test("a new gardener's feeds", async ({ app, page, t }) => {
  await app.openSignedIn();
  await captureLoadStates({ app, page, t }, "community", () =>
    openCommunity({ app, t })
  );
  await app.getText(t("community.feed.suggestions")).waitFor();
  await app.getText(t("community.feed.emptyFollowingTitle")).waitFor();
  await app.saveScreenshot("community.suggestions");

  await app.pressControl(t("community.gardener.ownTitle"));
  await app.getText(t("community.feed.emptyTitle")).waitFor();
  await app.saveScreenshot("gardener-profile.empty");
  await app.pressControl(new RegExp(t("community.gardener.followers")));
  await app.getText(t("community.gardener.empty.followers.title")).waitFor();
  await app.saveScreenshot("follow-list.empty");
  await app.pressControl(t("common.back"));
  await app.pressControl(t("community.block.listTitle"));
  await app.getText(t("community.block.emptyTitle")).waitFor();
  await app.saveScreenshot("blocked-users.empty");
});

test("a feed, a post and its author", async ({ app, page, t }) => {
  const { uid } = await app.openSignedIn();
  for (const followeeId of ["demo-1", "demo-2", "demo-3"]) {
    await firestore
      .doc(getFollowPath(uid, followeeId))
      .set({ followerId: uid, followeeId });
  }
  await openCommunity({ app, t });
  await app.getText(NOUR.name).waitFor();
  await page.waitForLoadState("networkidle");
  await app.saveScreenshot("community.default");
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("community.offline");
  await app.toggleDevSwitch("Offline");
  await app
    .getControl("Three lemons")
    .evaluate((caption) => caption.scrollIntoView());
  await app.saveScreenshot("community.scrolled");

  await captureLoadStates({ app, page, t }, "post-detail", () =>
    app.pressControl("Three lemons")
  );
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await app
    .getControl(t("community.post.options", NOUR))
    .evaluate((element) => element.scrollIntoView({ block: "end" }));
  await app.saveScreenshot("post-detail.default");
  await app.pressControl(t("community.post.photo", { position: 1, total: 2 }));
  await app.saveScreenshot("post-photo-viewer.default");
  await app.pressControl(t("common.close"));
  await app.getText("Omar Haddad").scrollIntoViewIfNeeded();
  await app.fillField(t("community.comment.label"), "جميلة جدًا! ".repeat(26));
  await app.pressControl(t("community.comment.send"));
  await app.saveScreenshot("post-detail.invalid");
  await app.fillField(t("community.comment.label"), "Beautiful!");
  await app.saveScreenshot("post-detail.comments");
  await app.pressControl(t("community.comment.send"));
  await app.getControl(t("community.rules.accept")).waitFor();
  await app.saveScreenshot("post-detail.rules");
  await app.pressControl(t("common.close"));
  await app.fillField(t("community.comment.label"), "");

  await app.pressControl(t("community.post.options", NOUR));
  await app.saveScreenshot("post-detail.menu");
  await app.pressControl(t("community.post.report"));
  await app.pressControl(t("community.report.reasons.spam"), "radio");
  await app.saveScreenshot("post-detail.report");
  await app.pressControl(t("common.close"));

  await captureLoadStates({ app, page, t }, "gardener-profile", () =>
    app.pressControl(NOUR.name)
  );
  await app.getControl("Three lemons").waitFor();
  await app.saveScreenshot("gardener-profile.default");
  await app.pressControl(new RegExp(t("community.gardener.followers")));
  await app.getText("Omar Haddad").waitFor();
  await app.saveScreenshot("follow-list.default");
  await app.pressControl(t("common.back"));
  await app.pressControl(t("community.block.blockName", NOUR));
  await app.saveScreenshot("gardener-profile.block");
  await app.pressControl(t("community.block.action"));
  await app.getText(t("community.block.blockedMessage")).waitFor();
  await app.saveScreenshot("gardener-profile.blocked");
  await app.pressControl(t("common.back"));
  await app.pressControl(t("community.gardener.ownTitle"));
  await app.pressControl(t("community.block.listTitle"));
  await app.getControl(t("community.block.unblockName", NOUR)).waitFor();
  await app.saveScreenshot("blocked-users.default");
});

test("a new post", async ({ app, page, t, language }) => {
  const { uid, displayName } = await app.openSignedIn({ hasGarden: true });
  await openCommunity({ app, t });
  await app.pressControl(t("community.newPost.title"));
  await app.getControl(t("community.rules.accept")).waitFor();
  await app.saveScreenshot("new-post.rules");
  await app.pressControl(t("community.rules.accept"));
  await app.getControl(t("community.newPost.submit")).waitFor();
  await app.saveScreenshot("new-post.empty");
  await app.pressControl(t("community.newPost.submit"));
  await app.saveScreenshot("new-post.invalid");

  await addScenePhoto({ app, page, t }, ["balcony", "basil", "tomato"]);
  await app.pressControl(t("community.newPost.fromGrowth"));
  await app.saveScreenshot("new-post.growth-plants");
  await app.pressControl(language === "ar" ? /طماطم/ : /tomato/i);
  await app.saveScreenshot("new-post.growth-photos");
  await app.pressControl(t("growth.photoOfDate", { date: "" }).trim());
  await app.fillField(
    t("community.newPost.caption"),
    language === "ar" ? "أول حبة طماطم" : "The first tomato"
  );
  await app.saveScreenshot("new-post.default");
  await app.pressControl(
    t("community.post.photo", { position: 2, total: 2 }),
    "radio"
  );
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("new-post.offline");
  await app.toggleDevSwitch("Offline");

  const heldRoutes = [];
  await page.route("**/uploadMedia", (route) => heldRoutes.push(route));
  await app.pressControl(t("community.newPost.submit"));
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await app.saveScreenshot("new-post.uploading");
  await heldRoutes[0].abort();
  await page.unroute("**/uploadMedia");
  await app.getText(t("errors.unreachable")).waitFor();
  await app.saveScreenshot("new-post.error");
  await app.pressControl(t("community.newPost.submit"));
  await app.getText(t("community.newPost.published")).waitFor();

  const { docs } = await firestore
    .collection("posts")
    .where("userId", "==", uid)
    .get();
  await docs[0].ref.update({ hidden: true });
  await expect(page.getByTestId("toast")).toBeHidden();
  await app.pressControl(t("community.gardener.ownTitle"));
  await app.getText(t("community.post.hidden")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("gardener-profile.hidden-post");
  await app.pressControl(t("community.post.options", { name: displayName }));
  await app.pressControl(t("community.post.delete"));
  await app.saveScreenshot("gardener-profile.delete-post");
  await app.pressControl(t("common.cancel"));

  const suspensionRef = firestore.doc(getSuspensionPath(uid));
  await suspensionRef.set({ userId: uid, createdAt: Date.now() });
  await app.pressControl(t("common.back"));
  await app.pressControl(t("community.newPost.title"));
  await app.getText(t("community.newPost.suspendedTitle")).waitFor();
  await app.saveScreenshot("new-post.suspended");
  await suspensionRef.delete();
});

test("the moderator's console", async ({ app, page, t }) => {
  const seller = { name: "Best Seed Deals" };
  const { uid } = await app.openSignedIn({ role: "moderator" });
  const messageId = randomUUID();
  await firestore
    .collection(getUserCollectionPath(uid, "assistantMessages"))
    .doc(messageId)
    .set({
      questionText: "How often do I water a cactus?",
      text: "Keep its soil moist, and water it every day.",
    });
  await createReport(
    { target: { type: "assistantAnswer", messageId }, reason: "incorrect" },
    { firestore, uid, now: Date.now() }
  );
  await openCommunity({ app, t });
  await app.getText(t("community.feed.suggestions")).waitFor();
  await app.saveScreenshot("community.moderator");
  await captureLoadStates({ app, page, t }, "moderator-console", () =>
    app.pressControl(t("community.moderation.title"))
  );
  await app.getText(t("community.moderation.question")).waitFor();
  await app.saveScreenshot("moderator-console.answer");
  await app.pressControl(t("community.moderation.markReviewed"));
  await app.getText(t("community.moderation.resolved.dismiss")).waitFor();
  await app
    .getText(t("community.moderation.autoHidden"))
    .scrollIntoViewIfNeeded();
  await app.saveScreenshot("moderator-console.post");

  await app.pressControl(t("community.moderation.suspendName", seller));
  await app.saveScreenshot("moderator-console.suspend");
  await app.pressControl(t("community.moderation.suspendConfirm"));
  await app.pressControl(t("community.moderation.tabs.suspended"), "tab");
  const liftButton = app.getControl(t("community.moderation.liftName", seller));
  await liftButton.waitFor();
  await app.saveScreenshot("moderator-console.suspended");
  await liftButton.click();
  await expect(liftButton).toBeHidden();

  const hiddenCaseRef = await createHiddenCase(uid);
  await app.pressControl(t("community.moderation.tabs.actioned"), "tab");
  await app.getText(HIDDEN_COMMENT_TEXT).waitFor();
  await app.saveScreenshot("moderator-console.hidden");
  await hiddenCaseRef.delete();

  await page.route(QUERY_URL, (route) => route.fulfill({ json: [] }));
  await app.pressControl(t("community.moderation.tabs.open"), "tab");
  await app.getText(t("community.moderation.empty.open.title")).waitFor();
  await app.saveScreenshot("moderator-console.empty");
});
