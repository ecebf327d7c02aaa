import { BackendError } from "@/helpers/errors/BackendError";
import { HOUR_MS } from "@gharsa/domain";

import {
  createFakeGardenRemote,
  type FakeGardenRemote,
} from "../../../dev/fakes/createFakeGardenRemote";
import { createBarrier } from "../../../test/support/createBarrier";
import {
  closeTestPhones,
  createTestPhone,
  type TestPhone,
} from "../../../test/support/createTestPhone";
import { buildSpaceCreation } from "../../../test/support/gardenMutations";

import { COMMIT_LAG_SECONDS } from "./pullGarden";

const space = buildSpaceCreation();
let server: FakeGardenRemote;
let phone: TestPhone;
/** Each pull starts with one call of `fetchProfile`. */
let pullSpy: jest.SpyInstance;

beforeEach(async () => {
  server = createFakeGardenRemote();
  phone = await createTestPhone({ remote: server });
  await phone.worker.requestSync();
  pullSpy = jest.spyOn(phone.remote, "fetchProfile");
  jest.useFakeTimers();
});

afterEach(async () => {
  await closeTestPhones();
  jest.useRealTimers();
});

test("an offline worker sends nothing", async () => {
  await phone.commitMutations(space);

  await phone.worker.requestSync();

  expect(server.listDocuments("spaces")).toEqual([]);
  expect(pullSpy).not.toHaveBeenCalled();
});

test("going online syncs", async () => {
  await phone.commitMutations(space);

  phone.worker.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listDocuments("spaces")).toHaveLength(1);
});

test("a local write syncs by itself", async () => {
  await phone.goOnline();

  await phone.commitMutations(space);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listDocuments("spaces")).toHaveLength(1);
});

test("requests during a sync share one further sync", async () => {
  const barrier = createBarrier();
  pullSpy.mockImplementationOnce(barrier.waitForRelease);
  phone.worker.setOnline(true);
  await barrier.waitForArrival();

  const requests = Array.from({ length: 5 }, () => phone.worker.requestSync());
  barrier.releaseRequest();
  await Promise.all(requests);

  expect(pullSpy).toHaveBeenCalledTimes(2);
});

test("stop does not wait for a request in flight", async () => {
  const barrier = createBarrier();
  jest
    .spyOn(phone.remote, "commitWrites")
    .mockImplementation(barrier.waitForRelease);
  await phone.commitMutations(space);
  phone.worker.setOnline(true);
  await barrier.waitForArrival();

  await phone.worker.stop();

  expect(await phone.loadGarden()).toMatchObject({
    spaces: [{ syncState: "pending" }],
  });
});

describe("after a transient error", () => {
  beforeEach(async () => {
    pullSpy.mockRejectedValue(new BackendError({ code: "unreachable" }));
    await phone.goOnline();
  });

  test("the phase is failed until a retry succeeds", async () => {
    expect(phone.statuses.at(-1)?.phase).toBe("failed");
    pullSpy.mockRestore();

    await jest.advanceTimersToNextTimerAsync();

    expect(phone.statuses.at(-1)?.phase).toBe("idle");
  });

  test("the retry delay doubles up to five minutes", async () => {
    const delaysInSeconds = [];
    for (let retryIndex = 0; retryIndex < 10; retryIndex += 1) {
      const startTime = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysInSeconds.push((jest.now() - startTime) / 1000);
    }

    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test.each<[string, () => unknown]>([
    ["going offline", () => phone.worker.setOnline(false)],
    ["stop", () => phone.worker.stop()],
  ])("%s ends the retries", async (_name, interruptWorker) => {
    await interruptWorker();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("the recheck", () => {
  beforeEach(() => {
    for (const { id, record } of [buildSpaceCreation(), space]) {
      server.setDocument("spaces", id, record);
    }
  });

  test("finds a write that committed behind the cursor", async () => {
    const fetchSpy = jest
      .spyOn(phone.remote, "fetchPage")
      .mockImplementation(async (...args) =>
        (await server.fetchPage(...args)).slice(1)
      );
    await phone.goOnline();
    fetchSpy.mockRestore();

    await jest.advanceTimersByTimeAsync(COMMIT_LAG_SECONDS * 1000);

    expect((await phone.loadGarden()).spaces).toHaveLength(2);
  });

  test("reads only the changed collection", async () => {
    await phone.goOnline();
    const fetchSpy = jest.spyOn(phone.remote, "fetchPage");

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(fetchSpy.mock.calls.map(([collection]) => collection)).toEqual([
      "spaces",
    ]);
  });

  test("sends no request after a sync without changes", async () => {
    await phone.goOnline();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await phone.worker.requestSync();
    const fetchSpy = jest.spyOn(phone.remote, "fetchPage");

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
