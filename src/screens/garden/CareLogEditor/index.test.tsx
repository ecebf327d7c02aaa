import { screen } from "@testing-library/react-native";

import {
  buildCareLogCreation,
  buildSpaceWithPlants,
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
  TEST_ACCOUNT,
  TEST_NOW,
} from "@/test-utils";
import { HOUR_MS } from "@gharsa/domain";

async function openBasil({
  logs = [],
  plantFields = { wateredDaysAgo: 9 },
  spaceFields,
  weather,
} = {}) {
  const [space, plant] = buildSpaceWithPlants([plantFields], spaceFields);
  const logCreations = logs.map((fields) =>
    buildCareLogCreation(plant.id, { at: TEST_NOW - HOUR_MS, ...fields })
  );
  const { backend } = await renderApp({
    garden: [space, plant, ...logCreations],
    weather,
  });
  await pressControl("Basil");
  return backend.createGardenRemote(TEST_ACCOUNT.uid);
}

async function submitHarvest(quantityText, unitLabel) {
  await openBasil();
  await pressControl("Log care");
  await pressControl("Harvest", "radio");
  await fillField("How much?", quantityText);
  await pressControl(unitLabel, "radio");
  await pressControl("Save");
}

describe("Log care", () => {
  it("reads a quantity typed in Arabic digits", async () => {
    await submitHarvest("١٫٥", "Kilograms");

    expect(await screen.findByText("Harvested 1.5 kg")).toBeOnTheScreen();
  });

  it("says what to type for an ambiguous quantity", async () => {
    await submitHarvest("1,500", "Grams");

    expect(screen.getByText(/Type it like 1500 or like 1.5/)).toBeOnTheScreen();
  });

  it("refuses a time in the future", async () => {
    await openBasil();
    await pressControl("Log care");
    await pickDateTime(/^Time/, "2027-05-16T10:00:00+03:00");

    await pressControl("Save");

    expect(screen.getByText("This cannot be in the future.")).toBeOnTheScreen();
  });

  it("schedules from a back-dated watering", async () => {
    await openBasil();
    await pressControl("Log care");
    await pickDateTime(/^Date/, "2027-05-14T23:30:00+03:00");

    await pressControl("Save");

    expect(
      screen.getByRole("heading", { name: "Water tomorrow" })
    ).toBeOnTheScreen();
  });

  it("stores the due date as of a back-dated log, not today's", async () => {
    const remote = await openBasil({ logs: [{}] });
    await pressControl("Log care");
    await pickDateTime(/^Date/, "2027-05-12T09:00:00+03:00");

    await pressControl("Save");

    expect(remote.listDocuments("careLogs").at(-1).fields).toMatchObject({
      localDate: "2027-05-12",
      earliestDueDate: "2027-05-10",
    });
  });
});

describe("the care overview", () => {
  const getTimeDaysAgo = (dayCount) => TEST_NOW - dayCount * 24 * HOUR_MS;

  it("opens the form with the pressed type of care", async () => {
    await openBasil();

    await pressControl("Log a harvest. Last: Not logged");

    expect(screen.getByRole("radio", { name: "Harvest" })).toBeChecked();
  });

  it("finds the last fertilizing behind a full page of waterings", async () => {
    await openBasil({
      logs: [
        ...Array(31).fill({}),
        { type: "fertilize", at: getTimeDaysAgo(20) },
      ],
    });

    expect(
      screen.getByLabelText("Log fertilizing. Last: 20 days ago")
    ).toBeOnTheScreen();
  });

  it("shows a new watering at once", async () => {
    await openBasil();

    await pressControl("Water now");

    expect(
      screen.getByLabelText("Log a watering. Last: Today")
    ).toBeOnTheScreen();
  });

  it("marks only the last 14 days in the calendar", async () => {
    await openBasil({
      logs: [{ at: getTimeDaysAgo(13) }, { at: getTimeDaysAgo(14) }],
    });

    expect(screen.getByLabelText(/^Days of watering: 1,/)).toBeOnTheScreen();
  });

  it("marks a day that is beyond the first page of logs", async () => {
    await openBasil({
      logs: [...Array(30).fill({}), { at: getTimeDaysAgo(5) }],
    });

    expect(
      await screen.findByLabelText(/^Days of watering: 2,/)
    ).toBeOnTheScreen();
  });

  it("marks rain apart from watering", async () => {
    await openBasil({ weather: { rainLast24mm: 6 } });

    expect(
      screen.getByLabelText(/^Days of watering: 0, of rain: 1,/)
    ).toBeOnTheScreen();
  });
});

describe("the care log", () => {
  it("replaces a log whose time is corrected to an earlier one", async () => {
    await openBasil({ logs: [{}] });
    await pressControl("Watered");
    await pickDateTime(/^Time/, "2027-05-16T07:00:00+03:00");

    await pressControl("Save");

    expect(await screen.findByText("7:00 am")).toBeOnTheScreen();
    expect(screen.queryByText("8:00 am")).not.toBeOnTheScreen();
  });

  it("recalculates the schedule when a watering is deleted", async () => {
    await openBasil({ logs: [{}] });
    await pressControl("Watered");

    await pressControl("Delete log");
    await pressControl("Delete");

    expect(screen.getByText("Overdue by 6 days")).toBeOnTheScreen();
  });

  it("is filtered by type", async () => {
    await openBasil({ logs: [{}, { type: "fertilize" }] });

    await pressControl("Fertilizing", "radio");

    expect(screen.getByText("Fertilized")).toBeOnTheScreen();
    expect(screen.queryByText("Watered")).not.toBeOnTheScreen();
  });

  it("loads 30 logs at a time", async () => {
    await openBasil({
      logs: Array.from({ length: 35 }, (_, index) => ({
        at: TEST_NOW - (index + 1) * HOUR_MS,
      })),
    });
    expect(screen.getAllByText("Watered")).toHaveLength(30);

    await pressControl("Show older");

    expect(screen.getAllByText("Watered")).toHaveLength(35);
  });

  it("shows rain as rain", async () => {
    await openBasil({ weather: { rainLast24mm: 6 } });

    expect(
      screen.getByRole("heading", { name: "Yesterday" })
    ).toBeOnTheScreen();
    expect(screen.getByText("Rain of 6 mm")).toBeOnTheScreen();
  });

  it("shows no rain for a covered space", async () => {
    await openBasil({
      weather: { rainLast24mm: 6 },
      spaceFields: { hasRainCover: true },
    });

    expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
  });
});
