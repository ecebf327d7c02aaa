import { randomUUID } from "node:crypto";

import { connectAdmin } from "../../dev/seed/connectAdmin";
import { copyNameAndAvatar } from "../../functions/src/community/derivedFields";
import { addScenePhoto, openCommunity } from "../support/communitySteps";
import { expect, test } from "../support/test";

test("a post is shared, followed, liked, commented on, reported and hidden", async ({
  app,
  page,
  t,
}) => {
  const authorName = `Rana ${randomUUID().slice(0, 6)}`;
  const caption = `The first lemons of ${authorName}`;
  const author = await app.openSignedIn({
    profile: { displayName: authorName },
  });
  // In the emulator, the trigger can queue behind those of seeded gardens.
  await copyNameAndAvatar(connectAdmin().firestore, author.uid);

  async function openCommunityAsNewUser(accountOptions = {}) {
    await app.switchAccount(await app.createAccount(accountOptions));
    await openCommunity({ app, t });
  }

  await test.step("the author accepts the rules and posts", async () => {
    await openCommunity({ app, t });
    await app.pressControl("New post");
    await app.pressControl("I agree");
    await addScenePhoto({ app, page, t }, ["terrace", "lemon"]);
    await app.fillField("Caption", caption);
    await app.pressControl("Share");
    await expect(app.getControl(caption)).toBeVisible();
  });

  await test.step("a reader finds the author and follows", async () => {
    await openCommunityAsNewUser();
    await app.pressControl("All", "tab");
    await app.pressControl(authorName);
    await app.pressControl(`Follow ${authorName}`);
    await expect(app.getControl("1 Followers")).toBeVisible();
    await app.pressControl("Back");
    await app.pressControl("Following", "tab");
    await expect(app.getControl(caption)).toBeVisible();
  });

  await test.step("the reader likes and comments", async () => {
    await app.pressControl("Like, 0 likes", "checkbox");
    await app.pressControl("0 comments");
    await app.fillField("Add a comment", "They look perfect");
    await app.pressControl("Send comment");
    await app.pressControl("I agree");
    await expect(app.getControl("Options for the comment")).toBeVisible();
    await expect(app.getText("They look perfect")).toBeInViewport();
  });

  await test.step("the reader reports the post", async () => {
    await app.pressControl(`Options for the post by ${authorName}`);
    await app.pressControl("Report post");
    await app.pressControl("Spam or advertising", "radio");
    await app.pressControl("Send report");
    await expect(app.getText(t("community.report.sent"))).toBeVisible();
  });

  await test.step("a moderator hides it", async () => {
    await openCommunityAsNewUser({ role: "moderator" });
    await app.pressControl("Moderation");
    const hideButton = app.getControl("Hide");
    const caseCard = page
      .locator("div", { hasText: caption, has: hideButton })
      .last();
    await caseCard.locator(hideButton).click();
    await expect(app.getText(caption)).toBeHidden();
  });

  await test.step("the author sees it marked, with its comment", async () => {
    await app.switchAccount(author);
    await openCommunity({ app, t });
    await app.pressControl("My public profile");
    await app.pressControl(caption);
    await expect(app.getText("They look perfect")).toBeVisible();
    await expect(app.getText(t("community.post.hidden"))).toBeVisible();
  });
});
