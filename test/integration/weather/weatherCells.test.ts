import { HOUR_MS, UTC_DAY_MS } from "@gharsa/domain";

import { createWeatherFunctions } from "../../../functions/src/weather/createWeatherFunctions";
import {
  createTestServer,
  runCallable,
  SCHEDULED_EVENT,
  type TestServer,
} from "../../support/createTestServer";

jest.mock("firebase-functions/logger");

const CAIRO = { lat: 30, lon: 31.2 };

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.closeConnections());

async function getSnapshots(position = CAIRO) {
  const { getWeather } = createWeatherFunctions(server);
  return (await runCallable(getWeather, position, { uid: "salma" })).snapshots;
}

async function runScheduledRefresh() {
  server.fetchSnapshot.mockClear();
  await createWeatherFunctions(server).refreshWeather.run(SCHEDULED_EVENT);
}

describe("getWeather", () => {
  it("sends only rounded coordinates to the provider", async () => {
    await getSnapshots({ lat: 30.0444, lon: 31.2357 });

    expect(server.fetchSnapshot).toHaveBeenCalledWith(
      CAIRO,
      server.getCurrentTime()
    );
  });

  it("asks the provider once in 3 hours for a whole cell", async () => {
    await getSnapshots();
    server.advanceClock(3 * HOUR_MS - 1);
    await getSnapshots({ lat: 29.96, lon: 31.24 });

    expect(server.fetchSnapshot).toHaveBeenCalledTimes(1);
  });

  it("appends a snapshot after 3 hours", async () => {
    const startTime = server.getCurrentTime();
    await getSnapshots();
    server.advanceClock(3 * HOUR_MS);

    expect(await getSnapshots()).toMatchObject([
      { fetchedAt: startTime },
      { fetchedAt: startTime + 3 * HOUR_MS },
    ]);
  });

  it("stores one snapshot when a second request overtakes the first", async () => {
    server.fetchSnapshot.mockImplementationOnce(
      async () => (await getSnapshots())[0]!
    );

    expect(await getSnapshots()).toHaveLength(1);
  });

  it.each([
    [45, 2],
    [46, 1],
  ])("after %i days returns %i snapshots", async (days, expectedCount) => {
    await getSnapshots();
    server.advanceClock(days * UTC_DAY_MS);

    expect(await getSnapshots()).toHaveLength(expectedCount);
  });

  it("returns the stored snapshots when the provider fails", async () => {
    const storedSnapshots = await getSnapshots();
    server.advanceClock(UTC_DAY_MS);
    server.fetchSnapshot.mockRejectedValue(new Error("Timeout"));

    expect(await getSnapshots()).toEqual(storedSnapshots);
  });

  it("returns no snapshots where the provider has no weather", async () => {
    server.fetchSnapshot.mockResolvedValue(null);

    expect(await getSnapshots()).toEqual([]);
  });
});

describe("refreshWeather", () => {
  it("records rain that falls while no app is open", async () => {
    const [drySnapshot] = await getSnapshots();
    server.advanceClock(UTC_DAY_MS);
    server.fetchSnapshot.mockResolvedValueOnce({
      ...drySnapshot!,
      fetchedAt: server.getCurrentTime(),
      rainLast24mm: 6,
    });
    await runScheduledRefresh();
    server.advanceClock(3 * UTC_DAY_MS);

    const snapshots = await getSnapshots();

    expect(snapshots.map((snapshot) => snapshot.rainLast24mm)).toEqual([
      0, 6, 0,
    ]);
  });

  it("refreshes every cell even if one fails", async () => {
    for (let lat = 0; lat < 12; lat++) {
      await getSnapshots({ lat, lon: 0 });
    }
    server.advanceClock(12 * HOUR_MS);
    server.fetchSnapshot.mockRejectedValueOnce(new Error("Timeout"));

    await runScheduledRefresh();

    expect(server.fetchSnapshot).toHaveBeenCalledTimes(12);
  });

  it("stops 30 days after the last use, which a refresh is not", async () => {
    await getSnapshots();
    server.advanceClock(29 * UTC_DAY_MS);
    await runScheduledRefresh();
    server.advanceClock(2 * UTC_DAY_MS);

    await runScheduledRefresh();

    expect(server.fetchSnapshot).not.toHaveBeenCalled();
  });
});
