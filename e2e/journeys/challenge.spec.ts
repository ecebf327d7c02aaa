import { addScenePhoto, openCommunity } from "../support/communitySteps";
import { expect, test } from "../support/test";

test.use({ showsCelebrations: true });

test("a challenge post earns points, badges and a rank", async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn();
  await openCommunity({ app, t });
  await app.pressControl("Leaderboard");
  await app.pressControl("Challenges");
  await app.pressControl("Season’s first bloom");
  await app.pressControl("Join the challenge");

  await app.pressControl("Post your photo");
  await app.pressControl("I agree");
  await addScenePhoto({ app, page, t }, ["balcony", "sunflower"]);
  await app.pressControl("Share");

  for (const title of ["Challenger", "First snapshot"]) {
    await expect(app.getControl(title, "heading")).toBeVisible({
      timeout: 45_000,
    });
    await app.pressControl("Thanks, Rayhan");
  }
  await expect(page.getByLabel("50 points: done")).toBeVisible();

  await app.pressControl("Back");
  await app.pressControl("Back");
  await expect(app.getControl(/^Rank \d+, You, 55 points$/)).toBeVisible();
});
