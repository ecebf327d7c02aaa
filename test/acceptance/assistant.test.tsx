import { screen } from "@testing-library/react-native";

import { i18n } from "@/i18n";
import {
  buildSpaceWithPlants,
  fillField,
  openTab,
  pressControl,
  restartApp,
  runExternalEvent,
} from "@/test-utils";
import { attachPhoto } from "@/test-utils/assistantFixtures";
import { catalogPlants } from "@gharsa/content/catalog";

import { createEmulatorClient } from "../support/createEmulatorClient";
import { createSolidImage } from "../support/createSolidImage";
import { launchOnEmulators } from "../support/launchOnEmulators";

/** Covers the cold starts of several emulated functions. */
const SERVER_WAIT = { timeout: 40_000 };

beforeEach(() => i18n.changeLanguage("en"));

async function setModelPreset(uid, preset) {
  const devClient = createEmulatorClient();
  await devClient.callFunction("devSetAssistantModel", { uid, preset });
  await devClient.closeConnections();
}

it("shows Not sure, and no match to add, for a confidence of 0.3", async () => {
  const jpeg = await createSolidImage(40, 30).jpeg().toBuffer();
  const { uid, services, remote } = await launchOnEmulators({
    garden: buildSpaceWithPlants([]),
  });
  await runExternalEvent(() => setModelPreset(uid, "lowConfidence"));
  services.photoCapture.pickPhotos = async () => [
    `data:image/jpeg;base64,${jpeg.toString("base64")}`,
  ];
  await openTab("Assistant");
  await pressControl("Identify", "radio");
  await attachPhoto();

  await pressControl("Send");
  await screen.findByText("Ask the AI model?", {}, SERVER_WAIT);
  await pressControl("Allow");

  expect(
    await screen.findByText(
      "Not sure, try a closer photo in daylight",
      {},
      SERVER_WAIT
    )
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /to garden$/ })
  ).not.toBeOnTheScreen();
  screen.unmount();
  expect(await remote.countDocuments("plants")).toBe(0);
});

describe("after switching to Arabic", () => {
  async function openArabicChat() {
    const { services } = await launchOnEmulators();
    await pressControl("Profile");
    await pressControl(/^Language/);
    await pressControl("العربية", "radio");
    // A phone reloads the app when its direction changes.
    await restartApp(services);
    await openTab("المساعد");
    return services;
  }

  it("the layout is right to left", async () => {
    const { layoutDirection } = await openArabicChat();

    expect(layoutDirection.getDirection()).toBe("rtl");
    expect(screen.getByLabelText("رسالتك إلى ريحان")).toHaveStyle({
      textAlign: "right",
    });
  });

  it("an Arabic question gets an Arabic answer", async () => {
    await openArabicChat();

    await fillField("رسالتك إلى ريحان", "كم تحتاج الطماطم من الشمس؟");
    await pressControl("إرسال");

    const { light } = catalogPlants.find(({ id }) => id === "tomato").guideAr;
    expect(
      await screen.findByText(light, { exact: false }, SERVER_WAIT)
    ).toBeOnTheScreen();
  });
});
