import { connectAdmin } from "../../dev/seed/connectAdmin";
import { captureLoadStates } from "../support/captureLoadStates";
import { openCommunity } from "../support/communitySteps";
import { scrollToTop } from "../support/listSteps";
import { expect, test } from "../support/test";

test("achievements and the leaderboard", async ({ app, t, page, language }) => {
  await app.openSignedIn({ hasGarden: true });
  await captureLoadStates({ app, page, t }, "achievements", () =>
    app.pressControl(t("garden.streak", { count: 12 }))
  );
  await expect(app.getText(t("achievements.badges.earned"))).toBeVisible();
  await app
    .getText(t("achievements.streak.longest"))
    .evaluate((element) => element.scrollIntoView({ block: "end" }));
  await app.saveScreenshot("achievements.default");
  await app.pressControl(language === "ar" ? "الشرارة الأولى" : "First spark");
  await app.saveScreenshot("achievements.badge");
  await app.pressControl(t("common.close"));
  await scrollToTop(app.getControl(t("achievements.calendar.previous")));
  await app.saveScreenshot("achievements.scrolled");

  await app.pressControl(t("achievements.leaderboard.title"));
  await expect(
    app.getText(t("achievements.leaderboard.unranked"))
  ).toBeVisible();
  await app.saveScreenshot("leaderboard.unranked");
  await app.pressControl(t("achievements.leaderboard.rules.title"));
  await app.saveScreenshot("leaderboard.rules");
  await app.pressControl(t("common.close"));

  await captureLoadStates({ app, page, t }, "leaderboard", () =>
    app.pressControl(t("achievements.leaderboard.periods.allTime"), "tab")
  );
  await app.getText(t("achievements.leaderboard.unranked")).waitFor();
  await page.route(/:runQuery/, (route) => route.fulfill({ json: [] }));
  await app.pressControl(t("achievements.leaderboard.periods.week"), "tab");
  await expect(
    app.getText(t("achievements.leaderboard.emptyTitle"))
  ).toBeVisible();
  await app.saveScreenshot("leaderboard.empty");
  await app.pressControl(t("achievements.challenges.title"));
  await expect(
    app.getText(t("achievements.challenges.empty.active"))
  ).toBeVisible();
  await app.saveScreenshot("challenges.empty");
  await app.pressControl(t("achievements.openGarden"));
  await app.pressControl(t("garden.streak", { count: 12 }));
  await expect(app.getText(t("achievements.badges.emptyTitle"))).toBeVisible();
  await app.saveScreenshot("achievements.empty");
});

test("challenges and their editor", async ({ app, page, t, language }) => {
  const title =
    language === "ar" ? "أول زهرة في الموسم" : "Season’s first bloom";
  await app.openSignedIn({ role: "moderator" });
  await openCommunity({ app, t });
  await app.getText(title).waitFor();
  await captureLoadStates({ app, page, t }, "challenge-detail", () =>
    app.pressControl(title)
  );
  await expect(
    app.getControl(t("achievements.challenges.joinAction"))
  ).toBeVisible();
  await app.saveScreenshot("challenge-detail.default");
  await app.pressControl(t("achievements.challenges.joinAction"));
  await expect(
    app.getControl(t("achievements.challenges.postAction"))
  ).toBeVisible();
  await scrollToTop(app.getText(t("achievements.challenges.progress")));
  await app.saveScreenshot("challenge-detail.joined");
  await app.pressControl(t("achievements.challenges.postAction"));
  await app.pressControl(t("community.rules.accept"));
  await app.getControl(title, "checkbox").scrollIntoViewIfNeeded();
  await app.saveScreenshot("new-post.challenge");
  await app.pressControl(t("common.close"));
  await app.pressControl(t("achievements.challenges.all"));
  await app.saveScreenshot("challenges.default");
  await app.pressControl(t("achievements.challenges.phases.upcoming"), "tab");
  await app.pressControl(language === "ar" ? "نبتة من عُقلة" : "Grow one");
  await app
    .getText(t("achievements.challenges.noEntries.upcoming"))
    .scrollIntoViewIfNeeded();
  await app.saveScreenshot("challenge-detail.empty");
  await app.pressControl(t("common.back"));

  await app.pressControl(t("common.back"));
  await app.pressControl(t("community.moderation.title"));
  await app.pressControl(t("achievements.challenges.title"));
  await app.saveScreenshot("challenge-manager.default");
  await app.pressControl(t("achievements.editor.newTitle"));
  await app.saveScreenshot("challenge-editor.new");
  await app.pressControl(t("common.close"));
  await app.pressControl(title);
  await app.saveScreenshot("challenge-editor.default");
  await app.pressControl(t("achievements.editor.delete"));
  await app.saveScreenshot("challenge-editor.destructive");
  await app.pressControl(t("common.cancel"));
  await app.fillField(t("achievements.editor.points"), "900");
  await app.pressControl(t("common.save"));
  await expect(
    app.getText(t("validation.challengePointsOutOfRange"))
  ).toBeVisible();
  await app.saveScreenshot("challenge-editor.invalid");
});

test.describe(() => {
  test.use({ showsCelebrations: true });

  test("a badge celebration and the user's rank", async ({ app, t }) => {
    const { uid } = await app.openSignedIn({ hasGarden: true });
    await connectAdmin()
      .firestore.doc(`users/${uid}/badges/streak-7`)
      .update({ isCelebrated: false });
    await app.pressControl(t("garden.waterAll"));
    await app.pressControl(t("common.dismiss"));
    await expect(
      app.getText(t("achievements.celebration.title"))
    ).toBeVisible();
    await app.saveScreenshot("badge-celebration.default");
    await app.pressControl(t("achievements.celebration.dismiss"));

    await app.pressControl(t("garden.streak", { count: 13 }));
    await app.pressControl(t("achievements.leaderboard.title"));
    await expect(
      app.getText(new RegExp(`^${t("achievements.leaderboard.you")}$`))
    ).toBeVisible();
    await app.saveScreenshot("leaderboard.default");
  });
});
