import { MILD_WEATHER } from "../../../dev/fakes/createFakeWeatherProvider";
import type { DevWeather } from "../../../dev/functions/contracts";
import { createEmulatorClient } from "../../support/createEmulatorClient";

/** In Antarctica, where no other test has a garden. */
const CELL = { lat: -80, lon: 10 };
const RAIN = { ...MILD_WEATHER, rainLast24mm: 8 };

const client = createEmulatorClient();

beforeAll(() => client.signInAsNewUser());
afterAll(() => client.closeConnections());

async function applyPreset(weather: DevWeather | null) {
  await client.callFunction("devSetWeather", { ...CELL, weather });
  return (await client.callFunction("getWeather", CELL)).snapshots;
}

describe("devSetWeather", () => {
  it("replaces the previous preset's history at once", async () => {
    expect(await applyPreset(RAIN)).toMatchObject([RAIN]);
    expect(await applyPreset(MILD_WEATHER)).toMatchObject([MILD_WEATHER]);
  });

  it("makes the weather unavailable with null", async () => {
    await applyPreset(RAIN);

    expect(await applyPreset(null)).toEqual([]);
  });

  it("leaves other cells mild and dry", async () => {
    await applyPreset(RAIN);

    const { snapshots } = await client.callFunction("getWeather", {
      ...CELL,
      lon: 10.1,
    });

    expect(snapshots.at(-1)).toMatchObject(MILD_WEATHER);
  });
});
