import * as moisture from "@/helpers/garden/getMoistureFraction";
import {
  buildSpaceWithPlants,
  pressControl,
  pullToRefresh,
  renderApp,
} from "@/test-utils";

const PLANT_COUNT = 2000;

// A plant row calls this once in each render, with that plant's own schedule.
const rowRenderSpy = jest.spyOn(moisture, "getMoistureFraction");

function countRenderedSchedules() {
  return new Set(rowRenderSpy.mock.calls.map(([schedule]) => schedule)).size;
}

function renderLargeGarden() {
  const plants = Array.from({ length: PLANT_COUNT }, (_, index) => ({
    nickname: `Plant ${index}`,
    wateredDaysAgo: 3,
  }));
  return renderApp({
    garden: buildSpaceWithPlants(plants),
    profile: { location: null },
  });
}

describe("a garden of 2,000 plants", () => {
  it("mounts at most 30 plant rows", async () => {
    await renderLargeGarden();

    expect(countRenderedSchedules()).toBeGreaterThan(0);
    expect(countRenderedSchedules()).toBeLessThanOrEqual(30);
  });

  it("re-renders only the row of a watered plant", async () => {
    await renderLargeGarden();
    rowRenderSpy.mockClear();

    await pressControl("Water Plant 2 now");

    // Every other plant is still due on 16 May.
    const renderedDueDates = new Set(
      rowRenderSpy.mock.calls.map(([{ dueDate }]) => dueDate)
    );
    expect([...renderedDueDates]).toEqual(["2027-05-19"]);
  });

  it("re-renders no row for a sync without changes", async () => {
    await renderLargeGarden();
    rowRenderSpy.mockClear();

    await pullToRefresh();

    expect(rowRenderSpy).not.toHaveBeenCalled();
  });
});
