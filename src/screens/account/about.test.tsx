import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { syncPlantEdit } from "@/screens/catalog/test-utils";
import { pressControl, renderApp } from "@/test-utils";
import { catalogPlants } from "@gharsa/content";

const OPERATOR_SETTINGS = {
  EXPO_PUBLIC_OPERATOR_NAME: "Nile Nursery",
  EXPO_PUBLIC_OPERATOR_EMAIL: "privacy@example.com",
};

async function openAbout() {
  const services = await renderApp();
  await pressControl("Profile");
  await pressControl(/About Gharsa/);
  return services;
}

describe("About", () => {
  beforeEach(openAbout);

  it("shows the version", () => {
    expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  });

  it("shows the community rules", () => {
    expect(
      screen.getByRole("heading", { name: "Community rules" })
    ).toBeOnTheScreen();
  });

  it("opens the privacy notice", async () => {
    await pressControl(/Privacy notice/);

    expect(screen.getByText(/rounded to about 11 km/)).toBeOnTheScreen();
  });

  it("credits the sources", async () => {
    await pressControl(/Credits/);

    for (const text of ["GeoNames", "Readex Pro", "Ionicons", /an AI model/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  function countPhotos(plants) {
    return plants.flatMap(({ photos }) => photos).length;
  }

  it("lists every catalogue photo", async () => {
    await pressControl(/Credits/);

    const [list] = screen.UNSAFE_root.findAll(
      ({ props }) => props.data?.[0]?.photos
    );
    expect(countPhotos(list.props.data)).toBe(countPhotos(catalogPlants));
  });

  it("renders only the first photo credits", async () => {
    await pressControl(/Credits/);

    expect(screen.getAllByText(/ · CC/).length).toBeLessThan(
      countPhotos(catalogPlants) / 2
    );
  });
});

it("credits an editor's upload without its storage path", async () => {
  const url = "/serveMedia/0123";
  await syncPlantEdit(await openAbout(), "african-violet", {
    photos: [{ fileName: url, url, author: "Tariq", license: "CC0" }],
  });

  await pressControl(/Credits/);

  expect(screen.getByText(/Tariq · CC0/)).toBeOnTheScreen();
  expect(screen.queryByText(/serveMedia/)).not.toBeOnTheScreen();
});

describe("the privacy notice of a build with an operator", () => {
  beforeEach(async () => {
    Object.assign(process.env, OPERATOR_SETTINGS);
    await openAbout();
    await pressControl(/Privacy notice/);
  });

  afterEach(() => {
    for (const name of Object.keys(OPERATOR_SETTINGS)) delete process.env[name];
  });

  it("starts a mail to the operator", async () => {
    await pressControl(/run by Nile Nursery/);

    expect(Linking.openURL).toHaveBeenCalledWith("mailto:privacy@example.com");
  });

  it("says when the phone has no mail app", async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No handler"));

    await pressControl(/run by Nile Nursery/);

    expect(screen.getByText(/^No mail app opened/)).toBeOnTheScreen();
  });
});
