import fc from "fast-check";

import { isLiveDocument } from "@/helpers/database/documents";
import type { GardenRemote } from "@/helpers/sync";
import { recheckGarden } from "@/helpers/sync/pullGarden";

import { createTestPhone, type TestPhone } from "../../support/createTestPhone";
import { waitForAssertion } from "../../support/waitForAssertion";

import { createGardenModel, type GardenModel } from "./gardenModel";
import { GARDEN_OPERATIONS } from "./gardenOperations";
import {
  fetchServerDocuments,
  loadConvergedGarden,
  plant,
  setUpTwoPhones,
  space,
  syncInOrder,
  tearDownPhones,
  type TwoPhones,
} from "./setUpTwoPhones";

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 5);
const STEP_COUNT = Number(process.env.SYNC_STEP_COUNT ?? 60);
const TIMEOUT_PER_RUN_MS = 60_000;

const PHONE_EVENTS = {
  syncOnce: (phone) => phone.syncOnce(),
  // Not awaited, so that later steps race with the sync.
  goOnline: (phone) => phone.worker.setOnline(true),
  goOffline: (phone) => phone.worker.setOnline(false),
  loseResponse(phone) {
    phone.loseNextResponse();
    return phone.syncOnce();
  },
  restartApp: (phone) => phone.restartApp(),
} satisfies Record<string, (phone: TestPhone) => unknown>;

function generateKey<Key extends string>(table: Record<Key, unknown>) {
  return fc.constantFrom(...(Object.keys(table) as Key[]));
}

interface Step {
  phoneName: "phoneA" | "phoneB";
  operation: keyof typeof GARDEN_OPERATIONS;
  recordIndex: number;
  event: keyof typeof PHONE_EVENTS | null;
}

const stepArbitrary = fc.record<Step>({
  phoneName: fc.constantFrom("phoneA", "phoneB"),
  operation: fc.oneof(
    { weight: 4, arbitrary: generateKey(GARDEN_OPERATIONS) },
    { weight: 1, arbitrary: fc.constantFrom("createPlant", "deleteRecord") }
  ),
  recordIndex: fc.nat(999),
  event: fc.option(generateKey(PHONE_EVENTS), { freq: 2 }),
});

async function runSteps(phones: TwoPhones, model: GardenModel, steps: Step[]) {
  for (const [
    stepIndex,
    { phoneName, operation, recordIndex, event },
  ] of steps.entries()) {
    const phone = phones[phoneName];
    const mutations = GARDEN_OPERATIONS[operation]({
      ...(await phone.loadGarden()),
      stepIndex,
      pickOne: (records) =>
        records.filter(
          (_record, index) => index === recordIndex % records.length
        ),
    });
    await phone.commitMutations(...mutations);
    mutations.forEach((mutation) => model.recordMutation(phoneName, mutation));
    if (event) {
      await PHONE_EVENTS[event](phone);
    }
  }
}

/** Reads parents last, so that a running cascade cannot hide an orphan. */
async function findServerOrphans(remote: GardenRemote): Promise<string[]> {
  const documents = {
    ...(await fetchServerDocuments(remote, "careLogs")),
    ...(await fetchServerDocuments(remote, "growthEntries")),
    ...(await fetchServerDocuments(remote, "plants")),
    ...(await fetchServerDocuments(remote, "spaces")),
  };
  return Object.entries(documents).flatMap(([id, { spaceId, userPlantId }]) => {
    const parentId = spaceId ?? userPlantId;
    return parentId && !isLiveDocument(documents[String(parentId)]) ? id : [];
  });
}

async function finishSyncing({ account, phoneA, phoneB }: TwoPhones) {
  // Twice each, because the next response may still be set to be lost.
  await syncInOrder(phoneA, phoneB, phoneA, phoneB);
  await waitForAssertion(async () =>
    expect(await findServerOrphans(account.remote)).toEqual([])
  );
  for (const phone of [phoneA, phoneB]) {
    await phone.syncOnce();
    // The worker does this by itself, after a delay.
    await recheckGarden(phone.database, account.remote);
  }
}

test(
  "two phones converge with no lost, duplicated, restored or orphaned row",
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const phones = await setUpTwoPhones();
      const model = createGardenModel();
      [space, plant].forEach((creation) =>
        model.recordMutation("phoneA", creation)
      );

      await runSteps(phones, model, steps);
      await finishSyncing(phones);

      const newPhone = await createTestPhone(phones.account);
      await newPhone.syncOnce();
      const garden = await loadConvergedGarden(phones.phoneA, phones.phoneB);
      expect(await newPhone.loadGarden()).toEqual(garden);
      expect(model.findViolations(garden)).toEqual([]);
    });

    // Requests race in real time, so shrinking would not reproduce a failure.
    await fc.assert(property.afterEach(tearDownPhones), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      unbiased: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS
);
