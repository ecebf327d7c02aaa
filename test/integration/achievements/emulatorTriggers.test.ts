import { createEmulatorAccount } from "../../support/createEmulatorAccount";
import {
  closeTestPhones,
  createTestPhone,
} from "../../support/createTestPhone";
import {
  buildCareLogCreation,
  buildDeletion,
  buildPlantCreation,
  buildSpaceCreation,
} from "../../support/gardenMutations";
import { waitForAssertion } from "../../support/waitForAssertion";

let account;
let phone;

beforeEach(async () => {
  account = await createEmulatorAccount();
  phone = await createTestPhone(account);
});
afterEach(async () => {
  await closeTestPhones();
  await account.closeConnections();
});

async function syncNewLogs(logCount) {
  const space = buildSpaceCreation();
  const plant = buildPlantCreation(space.id);
  const logs = Array.from({ length: logCount }, () =>
    buildCareLogCreation(plant.id, { at: Date.now() })
  );
  await phone.commitMutations(space, plant, ...logs);
  await phone.syncOnce();
  return logs;
}

function fetchPoints() {
  return account.backend.achievementsRemote.fetchPoints(null, account.uid);
}

it("gives 20 points for 60 logs that a phone syncs at once", async () => {
  await syncNewLogs(60);

  await waitForAssertion(async () => expect(await fetchPoints()).toBe(20));
});

it("takes back the points of a log that a phone undoes", async () => {
  const [log] = await syncNewLogs(1);
  await waitForAssertion(async () => expect(await fetchPoints()).toBe(2));

  await phone.commitMutations(buildDeletion(log));
  await phone.syncOnce();

  await waitForAssertion(async () => expect(await fetchPoints()).toBe(0));
});
