import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  DEFAULT_USER_SETTINGS,
  writeUserSettings,
} from "@/helpers/settings/userSettings";
import {
  buildSpaceWithPlants,
  createTestServices,
  launchApp,
  prepareSignedInPhone,
  pressControl,
  renderApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";
import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

describe("a new phone", () => {
  /** Launches with the garden on the server only, and gates its care logs. */
  async function launchNewPhone(waitForCareLogs) {
    const services = await prepareSignedInPhone({
      garden: buildSpaceWithPlants([{}]),
    });
    const remote = services.backend.createGardenRemote(TEST_ACCOUNT.uid);
    const { fetchPage } = remote;
    remote.fetchPage = async (collection, ...args) => {
      if (collection === "careLogs") await waitForCareLogs();
      return fetchPage(collection, ...args);
    };
    await launchApp({ ...services, openSqlConnection: createSqlJsStorage() });
  }

  it("shows the progress of the restore instead of the empty state", async () => {
    await launchNewPhone(() => new Promise(() => {}));

    expect(screen.getByText("Bringing your garden back")).toBeOnTheScreen();
    expect(screen.queryByText("Add your first space")).not.toBeOnTheScreen();
  });

  it("can start a garden before its first sync", async () => {
    const services = await prepareSignedInPhone();
    services.network.setValue(false);
    await launchApp({ ...services, openSqlConnection: createSqlJsStorage() });

    await pressControl("Add a space");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Balcony" })).toBeOnTheScreen();
  });

  it("retries a failed restore", async () => {
    let isReachable = false;
    await launchNewPhone(
      () =>
        isReachable || Promise.reject(new BackendError({ code: "unreachable" }))
    );

    isReachable = true;
    await pressControl("Retry");

    expect(
      screen.getByRole("button", { name: "Water Basil now" })
    ).toBeOnTheScreen();
  });
});

describe("a launch", () => {
  it("draws the saved garden before Auth answers", async () => {
    const services = await renderApp({ garden: buildSpaceWithPlants([{}]) });
    screen.unmount();
    services.backend.auth.subscribe = () => () => {};

    await launchApp(services);

    expect(
      screen.getByRole("button", { name: "Water Basil now" })
    ).toBeOnTheScreen();
  });

  it("offers Retry if the database cannot be opened", async () => {
    const services = await prepareSignedInPhone({
      garden: buildSpaceWithPlants([{}]),
    });
    const openSqlConnection = jest
      .fn(services.openSqlConnection)
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await launchApp({ ...services, openSqlConnection });

    await pressControl("Retry");

    expect(
      screen.getByRole("button", { name: "Water Basil now" })
    ).toBeOnTheScreen();
  });

  it("shows a second account nothing of the first", async () => {
    const services = createTestServices();
    await renderApp({ services, garden: buildSpaceWithPlants([{}]) });
    await writeUserSettings("omar", {
      ...DEFAULT_USER_SETTINGS,
      onboardingStep: "done",
    });

    await runExternalEvent(() => services.backend.auth.signIn("omar"));

    expect(screen.getByText("Add your first space")).toBeOnTheScreen();
  });
});
