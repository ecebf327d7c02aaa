import { fireEvent, screen } from "@testing-library/react-native";

import { buildSpaceWithPlants, fillField, pressControl } from "@/test-utils";

import { CAIRO_LOCATION } from "../../../../dev/fakes/locations";
import { openPlantPage, syncPlantEdit } from "../test-utils";

const PHOTOS = ["Mona", "Omar"].map((author) => ({
  author,
  license: "CC BY 4.0",
  fileName: `${author}.jpg`,
  url: `https://photos.test/${author}.jpg`,
}));

async function openPageWithPhotos() {
  const services = await openPlantPage("Basil");
  await syncPlantEdit(services, "basil", { photos: PHOTOS });
}

function emitFirstPhotoEvent(eventName: "load" | "error") {
  fireEvent(screen.getByLabelText(/^Basil, photo 1 of/), eventName, {
    nativeEvent: {},
  });
}

describe("the gallery", () => {
  it("shows no credit while a photo loads", async () => {
    await openPageWithPhotos();

    expect(screen.getByLabelText("Basil, photo 1 of 2")).toBeOnTheScreen();
    expect(screen.queryByText(/CC BY/)).not.toBeOnTheScreen();
  });

  it("credits a photo that has loaded", async () => {
    await openPageWithPhotos();

    emitFirstPhotoEvent("load");

    expect(screen.getByText(/Mona · CC BY 4.0/)).toBeOnTheScreen();
  });

  it("drops a photo that fails to load", async () => {
    await openPageWithPhotos();

    emitFirstPhotoEvent("error");
    emitFirstPhotoEvent("load");

    expect(screen.getByLabelText("Basil, photo 1 of 1")).toBeOnTheScreen();
    expect(screen.getByText(/CC BY/)).toHaveTextContent(/Omar/);
  });
});

describe("key facts", () => {
  it("are shown with their units", async () => {
    await openPlantPage("Tomato");

    for (const [name, expected] of Object.entries({
      Water: "Every 3 days",
      Sun: "Full sun",
      Difficulty: "Moderate",
      Temperature: "13 to 32°C",
      "Heat tolerance": "Medium",
      "Salt tolerance": "Medium",
      "Smallest pot": "20 litres",
      Spacing: "50 cm",
      "Time to harvest": "75 days",
    })) {
      expect(screen.getByRole("listitem", { name })).toHaveTextContent(
        expected,
        { exact: false }
      );
    }
  });

  it("omit the harvest of an ornamental", async () => {
    await openPlantPage("Pothos");

    expect(screen.queryByText("Time to harvest")).not.toBeOnTheScreen();
  });
});

describe("safety for pets", () => {
  it.each([
    { name: "Basil", expected: "Non-toxic" },
    { name: "Lemon", expected: "Some parts are harmful" },
    { name: "Oleander", expected: "Harmful if eaten" },
    { name: "Guava", expected: "Unknown, so treat as harmful" },
  ])("of $name is $expected", async ({ name, expected }) => {
    await openPlantPage(name);

    expect(
      screen.getByRole("note", { name: "Cats and dogs" })
    ).toHaveTextContent(expected, { exact: false });
  });
});

describe("the sowing calendar", () => {
  it("uses the climate suggested for the location", async () => {
    await openPlantPage("Basil");

    expect(screen.getByText("Hot and dry climate")).toBeOnTheScreen();
    expect(
      screen.getByText("February to April, September to October")
    ).toBeOnTheScreen();
  });

  it.each([
    { climate: "hotArid", expected: "Next sowing in September" },
    { climate: "temperate", expected: "Good time to sow" },
  ] as const)(
    "says $expected in a $climate May",
    async ({ climate, expected }) => {
      await openPlantPage("Basil", { profile: { climate } });

      expect(screen.getByText(expected)).toBeOnTheScreen();
    }
  );

  it("is shifted by six months in the southern hemisphere", async () => {
    await openPlantPage("Basil", {
      profile: { location: { ...CAIRO_LOCATION, lat: -33.9, lon: 18.4 } },
    });

    expect(
      screen.getByText("Mediterranean climate, southern hemisphere")
    ).toBeOnTheScreen();
    expect(screen.getByText("September to December")).toBeOnTheScreen();
  });
});

describe("the guide", () => {
  it.each([
    { name: "Lemon", expected: "Harvest" },
    { name: "Pothos", expected: "Pruning" },
  ])("of $name has a $expected section", async ({ name, expected }) => {
    await openPlantPage(name);

    expect(screen.getByText(/^(Harvest|Pruning)$/)).toHaveTextContent(expected);
  });
});

describe("the garden count", () => {
  it("excludes archived plants and other species", async () => {
    await openPlantPage("Basil", {
      garden: buildSpaceWithPlants([
        {},
        {},
        { archived: true },
        { catalogPlantId: "tomato" },
      ]),
    });

    expect(screen.getByText("2 in your garden")).toBeOnTheScreen();
  });
});

describe("Add to garden", () => {
  it("adds the plant and returns to its page", async () => {
    await openPlantPage("Basil", { garden: buildSpaceWithPlants([]) });
    await pressControl("Add to garden");

    await pressControl("Add to garden");

    expect(screen.getByText("1 in your garden")).toBeOnTheScreen();
  });

  it("continues after the first space is created", async () => {
    await openPlantPage("Basil");
    await pressControl("Add to garden");
    await pressControl("Add your first space");
    await fillField("Name", "Roof");
    await pressControl("Save");

    await pressControl("Add to garden");

    expect(screen.getByText("1 in your garden")).toBeOnTheScreen();
  });

  it("is replaced by a notice when the plant is unpublished", async () => {
    const services = await openPlantPage("Basil");

    await syncPlantEdit(services, "basil", { published: false });

    expect(screen.getByText(/no longer listed/)).toBeOnTheScreen();
    expect(screen.queryByText("Add to garden")).not.toBeOnTheScreen();
  });
});
