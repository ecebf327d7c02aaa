import type { GardenCollection } from "@/helpers/database";
import type { GardenRemote } from "@/helpers/sync";
import type { DocumentFields } from "@gharsa/domain";

import {
  createEmulatorAccount,
  type EmulatorAccount,
} from "../../support/createEmulatorAccount";
import {
  closeTestPhones,
  createTestPhone,
  type TestPhone,
} from "../../support/createTestPhone";
import {
  buildPlantCreation,
  buildSpaceCreation,
} from "../../support/gardenMutations";

const MAX_DOCUMENT_COUNT = 1000;

export const space = buildSpaceCreation();
export const plant = buildPlantCreation(space.id);

export interface TwoPhones {
  account: EmulatorAccount;
  phoneA: TestPhone;
  phoneB: TestPhone;
}

const openAccounts: EmulatorAccount[] = [];

/** Two offline phones of a new user, which have both synced `space` and `plant`. */
export async function setUpTwoPhones(projectId?: string): Promise<TwoPhones> {
  const account = await createEmulatorAccount({ projectId });
  openAccounts.push(account);
  const phoneA = await createTestPhone(account);
  const phoneB = await createTestPhone(account);
  await phoneA.commitMutations(space, plant);
  await syncInOrder(phoneA, phoneB);
  return { account, phoneA, phoneB };
}

export async function tearDownPhones(): Promise<void> {
  await closeTestPhones();
  await Promise.all(
    openAccounts.splice(0).map((account) => account.closeConnections())
  );
}

export async function syncInOrder(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) {
    await phone.syncOnce();
  }
}

/** Asserts that the phones are identical and fully synced; returns the garden. */
export async function loadConvergedGarden(first: TestPhone, second: TestPhone) {
  const garden = await first.loadGarden();
  expect(garden.outboxItems).toEqual([]);
  expect(await second.loadGarden()).toEqual(garden);
  return garden;
}

/** Maps id to fields, tombstones included. */
export async function fetchServerDocuments(
  remote: GardenRemote,
  collection: GardenCollection
): Promise<Record<string, DocumentFields>> {
  const documents = await remote.fetchPage(
    collection,
    null,
    MAX_DOCUMENT_COUNT
  );
  return Object.fromEntries(documents.map(({ id, fields }) => [id, fields]));
}
