import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  buildSpaceWithPlants,
  createTestServices,
  pressControl,
  renderApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";

const SYNCED_HEADING = { name: "Everything is synced" };

async function renderDuePlants(plantCount = 1) {
  const plants = Array.from({ length: plantCount }, () => ({
    wateredDaysAgo: 3,
  }));
  const { backend, network } = await renderApp({
    garden: buildSpaceWithPlants(plants),
  });
  return { network, remote: backend.createGardenRemote(TEST_ACCOUNT.uid) };
}

async function openSyncStatus() {
  await pressControl("Profile");
  await pressControl(/^Sync/);
}

async function openWithOfflineWaterings(plantCount) {
  const { network } = await renderDuePlants(plantCount);
  await runExternalEvent(() => network.setValue(false));
  await pressControl("Water all");
  await openSyncStatus();
  return network;
}

async function openWithRefusedAvatar() {
  const services = createTestServices();
  const fileName = await services.photoFiles.saveFile(
    "data:text/plain;base64,AAAA"
  );
  await renderApp({
    services,
    garden: [{ kind: "setPhoto", target: { type: "avatar" }, fileName }],
  });
  await openSyncStatus();
  return services;
}

it("lists a watering that was logged offline", async () => {
  await openWithOfflineWaterings(1);

  expect(screen.getByText("1 change waiting to sync")).toBeOnTheScreen();
  expect(screen.getByText("Watering · Basil")).toBeOnTheScreen();
});

it("disables Retry offline", async () => {
  await openWithOfflineWaterings(1);

  expect(screen.getByRole("button", { name: "Retry" })).toBeDisabled();
});

it("counts the changes after the first 50", async () => {
  await openWithOfflineWaterings(53);

  expect(screen.getByText("And 3 more")).toBeOnTheScreen();
});

it("reports that everything is synced after a reconnect", async () => {
  const network = await openWithOfflineWaterings(1);

  await runExternalEvent(() => network.setValue(true));

  expect(await screen.findByRole("heading", SYNCED_HEADING)).toBeOnTheScreen();
});

it("says when the server cannot be reached", async () => {
  const { remote } = await renderDuePlants();
  jest
    .spyOn(remote, "commitWrites")
    .mockRejectedValue(new BackendError({ code: "unreachable" }));
  await pressControl("Water all");

  await openSyncStatus();

  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
});

it("sends a rejected change again on Retry", async () => {
  const { remote } = await renderDuePlants();
  remote.denyWrites(() => true);
  await pressControl("Water all");
  await openSyncStatus();
  expect(screen.getByText("1 change could not sync")).toBeOnTheScreen();
  remote.denyWrites(null);

  await pressControl("Retry");

  expect(remote.listDocuments("careLogs")).toHaveLength(1);
});

it("gives the reason for a refused photo", async () => {
  await openWithRefusedAvatar();

  expect(screen.getByText("That file is not a photo.")).toBeOnTheScreen();
});

it("deletes a refused photo on Remove", async () => {
  const { photoFiles } = await openWithRefusedAvatar();

  await pressControl("Remove Profile photo");

  expect(await screen.findByRole("heading", SYNCED_HEADING)).toBeOnTheScreen();
  expect(photoFiles.listFileNames()).toEqual([]);
});
