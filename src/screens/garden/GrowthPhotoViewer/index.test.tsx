import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { pressControl, runExternalEvent } from "@/test-utils";
import { renderGrowthTab, TEST_PHOTO_URL } from "@/test-utils/growthFixtures";

const ENTRIES = [1, 2, 3, 4, 5, 6].map((day) => ({
  at: `2027-05-0${day}`,
  heightCm: day * 10,
  photoUrl: TEST_PHOTO_URL,
}));

async function openViewer(date: string, direction = "ltr") {
  const services = await renderGrowthTab(ENTRIES);
  await services.layoutDirection.setDirection(direction);
  await pressControl(`Photo from ${date}`);
}

/** A positive `widthFraction` moves the finger to the right. */
function swipePager(widthFraction: number) {
  const translationX = widthFraction * Dimensions.get("window").width;
  return runExternalEvent(() =>
    fireGestureHandler(getByGestureTestId("pager-swipe"), [
      { translationX, velocityX: 0 },
    ])
  );
}

describe("the growth photo viewer", () => {
  it("opens at the pressed photo, with its date and height", async () => {
    await openViewer("3 May");

    expect(screen.getByText("3 May · 30 cm")).toBeOnTheScreen();
  });

  it.each([
    ["ltr", -0.6, "4 of 6"],
    ["ltr", 0.6, "2 of 6"],
    ["ltr", -0.2, "3 of 6"],
    ["rtl", 0.6, "4 of 6"],
  ])(
    "in %s, goes from photo 3 by a swipe of %d widths to %s",
    async (direction, widthFraction, expected) => {
      await openViewer("3 May", direction);

      await swipePager(widthFraction);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    }
  );

  it("stops at the last photo", async () => {
    await openViewer("6 May");

    await swipePager(-0.9);

    expect(screen.getByText("6 of 6")).toBeOnTheScreen();
  });

  it("can be paged without a gesture", async () => {
    await openViewer("3 May");

    await pressControl("Previous photo");

    expect(screen.getByText("2 of 6")).toBeOnTheScreen();
  });

  it("loads only the current photo and its neighbours", async () => {
    await openViewer("3 May");

    expect(
      screen.getAllByLabelText("Loading", { includeHiddenElements: true })
    ).toHaveLength(3);
  });

  it("closes when its entry is deleted", async () => {
    await openViewer("3 May");

    await pressControl("Edit growth entry");
    await pressControl("Delete entry");
    await pressControl("Delete");

    expect(screen.getByRole("heading", { name: "Timeline" })).toBeOnTheScreen();
  });
});
