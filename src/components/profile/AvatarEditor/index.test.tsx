import { screen, waitFor } from "@testing-library/react-native";

import {
  pressControl,
  renderApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";
import { TEST_PHOTO_URL } from "@/test-utils/growthFixtures";

async function fetchServerAvatarUrl({ backend }) {
  const remote = backend.createGardenRemote(TEST_ACCOUNT.uid);
  return (await remote.fetchProfile()).avatarUrl;
}

async function pickAvatar() {
  await pressControl("Profile");
  await pressControl("Add a profile photo");
  await pressControl("Choose from gallery");
}

describe("AvatarEditor", () => {
  it("uploads a picked photo to the profile", async () => {
    const services = await renderApp();

    await pickAvatar();

    await waitFor(async () =>
      expect(services.media.listUrls()).toEqual([
        await fetchServerAvatarUrl(services),
      ])
    );
  });

  it("marks a photo that was picked offline as pending", async () => {
    const { network } = await renderApp();
    await runExternalEvent(() => network.setValue(false));

    await pickAvatar();

    expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();
  });

  it("removes the photo after a confirmation", async () => {
    const services = await renderApp({
      profile: { avatarUrl: TEST_PHOTO_URL },
    });
    await pressControl("Profile");

    await pressControl("Change profile photo");
    await pressControl("Remove photo");
    await pressControl("Delete");

    await waitFor(async () =>
      expect(await fetchServerAvatarUrl(services)).toBeNull()
    );
  });
});
