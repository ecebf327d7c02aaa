import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import { pressControl, runExternalEvent, TEST_TODAY } from "@/test-utils";
import {
  pickPhotoForNewEntry,
  renderGrowthTab,
  TEST_PHOTO_URL,
} from "@/test-utils/growthFixtures";
import { addDays } from "@gharsa/domain";

const ENTRIES = [
  { at: "2027-04-01", heightCm: 6, photoUrl: TEST_PHOTO_URL },
  { at: "2027-05-10", heightCm: 49, photoUrl: TEST_PHOTO_URL },
  { at: TEST_TODAY, heightCm: 58, photoUrl: TEST_PHOTO_URL },
];

function buildDailyEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, ageDays) => ({
    at: addDays(TEST_TODAY, -ageDays),
    note: `Note ${ageDays}`,
  }));
}

describe("the height chart", () => {
  it("is headed by the latest height and its change", async () => {
    await renderGrowthTab(ENTRIES);

    expect(screen.getByRole("heading", { name: "58 cm" })).toBeOnTheScreen();
    expect(screen.getByText(/\+9. this week/)).toBeOnTheScreen();
  });

  it("has a summary for screen readers", async () => {
    await renderGrowthTab(ENTRIES);

    expect(
      screen.getByRole("img", {
        name: "Height chart: from 6 cm on 1 April to 58 cm on 16 May",
      })
    ).toBeOnTheScreen();
  });

  it("shows the value nearest to a tap", async () => {
    await renderGrowthTab(ENTRIES);
    const plot = screen.getByTestId("height-plot");
    fireEvent(plot, "layout", { nativeEvent: { layout: { width: 300 } } });

    fireEvent(plot, "responderRelease", { nativeEvent: { locationX: 200 } });

    expect(screen.getByText("49 cm on 10 May")).toBeOnTheScreen();
  });

  it("asks for a height when no entry has one", async () => {
    await renderGrowthTab([{ heightCm: null, note: "Sprouted" }]);

    expect(screen.getByText("No height yet")).toBeOnTheScreen();
  });
});

describe("the photo comparison", () => {
  it("spans from the first to the latest photo", async () => {
    await renderGrowthTab(ENTRIES);

    expect(screen.getByText("45 days apart")).toBeOnTheScreen();
  });

  it("needs two photos", async () => {
    await renderGrowthTab(ENTRIES.slice(0, 1));

    expect(screen.queryByText("Then and now")).not.toBeOnTheScreen();
  });
});

describe("the timeline", () => {
  it("mounts only the newest 20 of 500 entries", async () => {
    await renderGrowthTab(buildDailyEntries(500));

    const notes = screen.getAllByText(/^Note \d+$/);
    expect(notes).toHaveLength(20);
    expect(notes[0]).toHaveTextContent("Note 0");
  });

  it("shows older entries on request", async () => {
    await renderGrowthTab(buildDailyEntries(21));

    await pressControl("Show older entries");

    expect(screen.getByText("Note 20")).toBeOnTheScreen();
  });

  it("marks a photo as pending until it has uploaded", async () => {
    const { network } = await renderGrowthTab();
    await runExternalEvent(() => network.setValue(false));
    await pickPhotoForNewEntry();
    await pressControl("Save");
    expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();

    await runExternalEvent(() => network.setValue(true));

    await waitFor(() =>
      expect(screen.queryByText("Waiting to upload")).not.toBeOnTheScreen()
    );
  });

  it("shows why an upload was refused", async () => {
    const { media } = await renderGrowthTab();
    jest
      .spyOn(media, "upload")
      .mockRejectedValue(new BackendError({ code: "mediaDailyLimit" }));

    await pickPhotoForNewEntry();
    await pressControl("Save");

    expect(await screen.findByText(/200 photos today/)).toBeOnTheScreen();
    expect(screen.getByText("Photo not uploaded")).toBeOnTheScreen();
  });
});
