import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pickDateTime, pressControl, TEST_NOW } from "@/test-utils";
import {
  listServerGrowthEntries,
  pickPhotoForNewEntry,
  renderGrowthTab,
  TEST_PHOTO_URL,
} from "@/test-utils/growthFixtures";

const EMPTY_ENTRY_MESSAGE = "Add a height, a photo or a note.";

async function openSavedEntry() {
  const services = await renderGrowthTab([
    { at: "2027-05-10", heightCm: 49, photoUrl: TEST_PHOTO_URL },
  ]);
  await pressControl(/^10 May/);
  return services;
}

describe("a new growth entry", () => {
  it("names the plant and its last height", async () => {
    await renderGrowthTab([{ at: "2027-05-10", heightCm: 49 }]);

    await pressControl("Add a growth entry");

    expect(screen.getByText("Basil")).toBeOnTheScreen();
    expect(
      screen.getByText("Last measured: 49 cm on 10 May")
    ).toBeOnTheScreen();
  });

  it("saves the date, a height in Arabic digits and the note", async () => {
    const services = await renderGrowthTab();
    await pressControl("Add a growth entry");

    await fillField("Height", "١٢٫٥");
    await pickDateTime(/^Date/, "2027-05-12T12:00:00+03:00");
    await fillField("Note", "First flowers");
    await pressControl("Save");

    await waitFor(() =>
      expect(listServerGrowthEntries(services)).toMatchObject([
        { at: "2027-05-12", heightCm: 12.5, note: "First flowers" },
      ])
    );
  });

  it("is refused as empty until it has a photo", async () => {
    await renderGrowthTab();
    await pressControl("Add a growth entry");
    await pressControl("Save");
    expect(screen.getByText(EMPTY_ENTRY_MESSAGE)).toBeOnTheScreen();

    await pressControl("Add a photo");
    await pressControl("Choose from gallery");

    expect(screen.queryByText(EMPTY_ENTRY_MESSAGE)).not.toBeOnTheScreen();
  });

  it("leaves no file when it is discarded", async () => {
    const { photoFiles } = await renderGrowthTab();
    await pickPhotoForNewEntry();

    await pressControl("Close");
    await pressControl("Discard");

    expect(photoFiles.listFileNames()).toEqual([]);
  });

  it("leaves no file when the database refuses it", async () => {
    const services = await renderGrowthTab();
    await pickPhotoForNewEntry();
    // The database validates `addedAt` as an integer.
    services.clock.setNow(TEST_NOW + 0.5);

    await pressControl("Save");

    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
    expect(services.photoFiles.listFileNames()).toEqual([]);
  });
});

describe("a saved growth entry", () => {
  it("keeps its photo when its height is edited", async () => {
    const services = await openSavedEntry();

    await fillField("Height", "50");
    await pressControl("Save");

    await waitFor(() =>
      expect(listServerGrowthEntries(services)).toMatchObject([
        { heightCm: 50, photoUrl: TEST_PHOTO_URL },
      ])
    );
  });

  it("can have its photo replaced", async () => {
    const services = await openSavedEntry();

    await pressControl("Change photo");
    await pressControl("Choose from gallery");
    await pressControl("Save");

    await waitFor(() =>
      expect(services.media.listUrls()).toEqual([
        listServerGrowthEntries(services)[0].photoUrl,
      ])
    );
  });

  it("can have its photo removed", async () => {
    const services = await openSavedEntry();

    await pressControl("Change photo");
    await pressControl("Remove photo");
    await pressControl("Save");

    await waitFor(() =>
      expect(listServerGrowthEntries(services)).toMatchObject([
        { heightCm: 49, photoUrl: null },
      ])
    );
  });

  it("asks before a replacement photo is discarded", async () => {
    await openSavedEntry();
    await pressControl("Change photo");
    await pressControl("Choose from gallery");

    await pressControl("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("is deleted after a confirmation", async () => {
    await openSavedEntry();

    await pressControl("Delete entry");
    await pressControl("Delete");

    expect(screen.getByText("Watch it grow")).toBeOnTheScreen();
  });
});
