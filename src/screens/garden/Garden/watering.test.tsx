import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildSpaceWithPlants,
  flushPendingWork,
  pressControl,
  renderApp,
  restartApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";

const DUE_BASIL = { wateredDaysAgo: 3 };
const OVERDUE_MINT = { nickname: "Mint", wateredDaysAgo: 5 };
const WATERED_THYME = { nickname: "Thyme", wateredDaysAgo: 1 };

function getServerLogs({ backend }) {
  return backend
    .createGardenRemote(TEST_ACCOUNT.uid)
    .listDocuments("careLogs")
    .map(({ fields }) => fields);
}

function getPlantOrder() {
  return screen
    .getAllByRole("button", { name: /^Water .+ now$/ })
    .map((button) => button.props.accessibilityLabel);
}

describe("Water now", () => {
  it("starts the plant's next interval", async () => {
    await renderApp({ garden: buildSpaceWithPlants([DUE_BASIL]) });

    await pressControl("Water Basil now");

    expect(screen.getByText("Wednesday · in 3 days")).toBeOnTheScreen();
  });

  it("is taken back by Undo", async () => {
    await renderApp({ garden: buildSpaceWithPlants([OVERDUE_MINT]) });
    await pressControl("Water Mint now");

    await pressControl("Undo");

    expect(screen.getByText("Overdue by 2 days")).toBeOnTheScreen();
  });

  it("logs one watering for a double tap", async () => {
    const services = await renderApp({
      garden: buildSpaceWithPlants([DUE_BASIL]),
    });
    const button = screen.getByRole("button", { name: "Water Basil now" });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();
    await pressControl("Water Basil now");

    expect(getServerLogs(services)).toHaveLength(1);
  });

  it("leaves the row where it is", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([DUE_BASIL, OVERDUE_MINT]),
    });

    await pressControl("Water Mint now");

    expect(getPlantOrder()).toEqual(["Water Mint now", "Water Basil now"]);
  });

  it("stores the garden's earliest due date in the log", async () => {
    const services = await renderApp({
      garden: buildSpaceWithPlants([DUE_BASIL, OVERDUE_MINT]),
    });

    await pressControl("Water Basil now");

    expect(getServerLogs(services)).toMatchObject([
      { localDate: "2027-05-16", earliestDueDate: "2027-05-14" },
    ]);
  });

  it("keeps an offline watering pending across a restart", async () => {
    const services = await renderApp({
      garden: buildSpaceWithPlants([DUE_BASIL]),
    });
    await runExternalEvent(() => services.network.setValue(false));
    await pressControl("Water Basil now");

    await restartApp(services);

    expect(screen.getByText("Wednesday · in 3 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Waiting to sync")).toBeOnTheScreen();
  });
});

describe("Water all", () => {
  it("waters the due and overdue plants only", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([DUE_BASIL, OVERDUE_MINT, WATERED_THYME]),
    });

    await pressControl("Water all");

    expect(screen.getByText("2 plants watered")).toBeOnTheScreen();
    expect(screen.getByText("Nothing to water today")).toBeOnTheScreen();
  });

  it("is limited to one space from that space's menu", async () => {
    await renderApp({
      garden: [
        ...buildSpaceWithPlants([DUE_BASIL]),
        ...buildSpaceWithPlants([OVERDUE_MINT], { name: "Roof" }),
      ],
    });

    await pressControl("Options for Roof");
    await pressControl("Water those that are due");

    expect(screen.getByText("Mint watered")).toBeOnTheScreen();
    expect(screen.getByText("1 needs water")).toBeOnTheScreen();
  });
});

describe("Still wet", () => {
  it("postpones the plant and logs nothing", async () => {
    const services = await renderApp({
      garden: buildSpaceWithPlants([DUE_BASIL]),
    });

    await pressControl("Basil is still wet");
    await pressControl("Check again in 2 days");

    expect(screen.getByText("Tuesday · still wet")).toBeOnTheScreen();
    expect(getServerLogs(services)).toEqual([]);
  });

  it("is not offered for a plant that is not due", async () => {
    await renderApp({ garden: buildSpaceWithPlants([WATERED_THYME]) });

    expect(
      screen.queryByRole("button", { name: "Thyme is still wet" })
    ).not.toBeOnTheScreen();
  });
});
