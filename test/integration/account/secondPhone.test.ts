import { createEmulatorAccount } from "../../support/createEmulatorAccount";
import {
  closeTestPhones,
  createTestPhone,
} from "../../support/createTestPhone";
import { buildSpaceCreation } from "../../support/gardenMutations";

let account;

beforeEach(async () => {
  account = await createEmulatorAccount();
});
afterEach(async () => {
  await closeTestPhones();
  await account.closeConnections();
});

it("reads the marker only after the deletion", async () => {
  const { uid, backend } = account;
  expect(await backend.accountRemote.hasDeletionMarker(uid)).toBe(false);

  await backend.callFunction("deleteUserAccount", {});

  expect(await backend.accountRemote.hasDeletionMarker(uid)).toBe(true);
});

it("has its push refused after the deletion", async () => {
  const phone = await createTestPhone(account);
  await phone.commitMutations(buildSpaceCreation());
  await account.backend.callFunction("deleteUserAccount", {});

  await phone.syncOnce();

  expect((await phone.loadGarden()).spaces).toMatchObject([
    { syncState: "rejected" },
  ]);
});
