import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { commitMutations, openGardenDatabase } from "@/helpers/database";
import { BackendError } from "@/helpers/errors/BackendError";
import { EMPTY_CART, writeCart } from "@/helpers/shop/cartStorage";
import {
  bringAppToForeground,
  buildSpaceWithPlants,
  launchApp,
  prepareSignedInPhone,
  pressControl,
  renderApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";

const DATABASE_FILE_NAME = `garden-${TEST_ACCOUNT.uid}.db`;
const WELCOME_TEXT = "Always know when to water";

/** A phone with a plant, a cart and a photo whose upload never succeeds. */
async function preparePhone() {
  const services = await prepareSignedInPhone({
    garden: buildSpaceWithPlants([{}]),
  });
  services.media.upload = () => rejectWithCode("mediaTooLarge");
  services.backend.callables.deleteUserAccount = jest.fn(() => null);

  const fileName = await services.photoFiles.saveFile(
    "data:image/jpeg;base64,/9j/"
  );
  const database = await openGardenDatabase(
    services.openSqlConnection,
    TEST_ACCOUNT.uid
  );
  await commitMutations(database, [
    { kind: "setPhoto", target: { type: "avatar" }, fileName },
  ]);
  await database.close();
  await writeCart(TEST_ACCOUNT.uid, EMPTY_CART);
  return services;
}

function rejectWithCode(code) {
  return Promise.reject(new BackendError({ code }));
}

async function openProfileRow(name: RegExp) {
  const services = await preparePhone();
  await launchApp(services);
  await pressControl("Profile");
  await pressControl(name);
  return services;
}

async function confirmDeletion() {
  await pressControl("Delete my account");
  await pressControl("Yes, delete it");
}

describe("Delete account", () => {
  const openDeletion = () => openProfileRow(/Delete account/);

  it("says what goes and what stays", async () => {
    await openDeletion();

    expect(
      screen.getByRole("heading", { name: "What goes" })
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/without your name, phone, address/)
    ).toBeOnTheScreen();
  });

  it("is unavailable offline, and says so", async () => {
    const { network } = await openDeletion();

    await runExternalEvent(() => network.setValue(false));

    expect(screen.getByText(/Connect to delete/)).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Delete my account" })
    ).toBeDisabled();
  });

  it("sends nothing if the confirmation is cancelled", async () => {
    const { backend } = await openDeletion();

    await pressControl("Delete my account");
    await pressControl("Cancel");

    expect(backend.callables.deleteUserAccount).not.toHaveBeenCalled();
  });

  it("returns to Welcome and says that the account is deleted", async () => {
    await openDeletion();

    await confirmDeletion();

    expect(screen.getByText(WELCOME_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("Your account has been deleted")).toBeOnTheScreen();
  });

  it("shows its toast directly above Welcome's footer", async () => {
    await openDeletion();
    await confirmDeletion();

    fireEvent(screen.getByText("Continue with e-mail"), "layout", {
      nativeEvent: { layout: { height: 100 } },
    });

    expect(screen.getByTestId("toast")).toHaveStyle({ marginBottom: 112 });
  });

  it("removes the user's files and reminders", async () => {
    const services = await openDeletion();
    expect(services.photoFiles.listFileNames()).toHaveLength(1);
    expect(services.push.scheduledReminders).not.toEqual([]);

    await confirmDeletion();

    expect(services.openSqlConnection.listFileNames()).toEqual([]);
    expect(services.photoFiles.listFileNames()).toEqual([]);
    expect(services.push.scheduledReminders).toEqual([]);
    expect(services.deleteCachedFiles).toHaveBeenCalled();
  });

  it("removes the settings and cart of this user only", async () => {
    await openDeletion();
    await writeCart("omar", EMPTY_CART);

    await confirmDeletion();

    const keys = await AsyncStorage.getAllKeys();
    expect(JSON.stringify(await AsyncStorage.multiGet(keys))).not.toContain(
      TEST_ACCOUNT.uid
    );
    expect(keys).toContain("cart/omar");
  });

  it("explains an order that is out for delivery, and leads to the orders", async () => {
    const { backend } = await openDeletion();
    backend.callables.deleteUserAccount = () =>
      rejectWithCode("orderOutForDelivery");

    await confirmDeletion();
    expect(screen.getByText(/An order is out for delivery/)).toBeOnTheScreen();

    await pressControl("View my orders");
    expect(
      screen.getByRole("heading", { name: "My orders" })
    ).toBeOnTheScreen();
  });

  it("keeps the garden and shows the error if the server is unreachable", async () => {
    const { backend, openSqlConnection } = await openDeletion();
    backend.callables.deleteUserAccount = () => rejectWithCode("unreachable");

    await confirmDeletion();

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(openSqlConnection.listFileNames()).toEqual([DATABASE_FILE_NAME]);
  });

  it("finishes after a lost response if the marker exists", async () => {
    const { backend, openSqlConnection } = await openDeletion();
    backend.callables.deleteUserAccount = () => rejectWithCode("timeout");
    backend.accountRemote.hasDeletionMarker.mockResolvedValue(true);

    await confirmDeletion();

    expect(openSqlConnection.listFileNames()).toEqual([]);
  });
});

describe("a second phone", () => {
  it("erases its data after reading the marker", async () => {
    const { backend, openSqlConnection } = await renderApp();
    backend.accountRemote.hasDeletionMarker.mockResolvedValue(true);

    await bringAppToForeground();

    expect(openSqlConnection.listFileNames()).toEqual([]);
    expect(screen.getByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  it("reads the marker after a refused push", async () => {
    const { backend, openSqlConnection } = await renderApp();
    backend.createGardenRemote(TEST_ACCOUNT.uid).commitWrites = () =>
      rejectWithCode("forbidden");
    backend.accountRemote.hasDeletionMarker.mockResolvedValue(true);

    await pressControl("Profile");
    await pressControl(/Climate/);
    await pressControl(/Frosty winters/, "radio");

    expect(openSqlConnection.listFileNames()).toEqual([]);
  });

  it.each(["forbidden", "unauthenticated"])(
    "keeps its data after the error %s and a forced sign-out",
    async (code) => {
      const { backend, openSqlConnection } = await renderApp();
      backend.accountRemote.hasDeletionMarker.mockImplementation(() =>
        rejectWithCode(code)
      );

      await bringAppToForeground();
      await runExternalEvent(backend.auth.signOut);

      expect(openSqlConnection.listFileNames()).toEqual([DATABASE_FILE_NAME]);
    }
  );
});

describe("Export my garden", () => {
  it("shares the garden while offline", async () => {
    const { network, shareJsonFile } = await openProfileRow(/Export my garden/);
    await runExternalEvent(() => network.setValue(false));

    await pressControl("Save or share the file");

    expect(
      JSON.parse(shareJsonFile.mock.lastCall[0].json).plants
    ).toMatchObject([{ catalogPlantId: "basil" }]);
  });

  it("shows a failure", async () => {
    const { shareJsonFile } = await openProfileRow(/Export my garden/);
    shareJsonFile.mockRejectedValue(new Error("ENOSPC"));

    await pressControl("Save or share the file");

    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
  });

  it("warns if the garden has not finished downloading", async () => {
    const services = await prepareSignedInPhone();
    await services.deleteSqlFile(DATABASE_FILE_NAME);
    services.network.setValue(false);
    await launchApp(services);

    await pressControl("Profile");
    await pressControl(/Export my garden/);

    expect(screen.getByText(/the file may miss some of it/)).toBeOnTheScreen();
  });
});
