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

describe("once it is signed out", () => {
  async function fetchDeletionStatus() {
    const { uid, backend } = account;
    await backend.auth.signOut();
    return backend.callFunction("getDeletionStatus", { uid });
  }

  it("learns that its account is deleted", async () => {
    await account.backend.callFunction("deleteUserAccount", {});

    expect(await fetchDeletionStatus()).toEqual({ isDeleted: true });
  });

  it("learns that a live account is not deleted", async () => {
    expect(await fetchDeletionStatus()).toEqual({ isDeleted: false });
  });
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
