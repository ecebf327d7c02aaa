import { writeSavedAccount } from "@/helpers/settings/savedAccount";
import {
  bringAppToForeground,
  buildSpaceWithPlants,
  launchApp,
  prepareSignedInPhone,
  renderApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";

import { createBarrier } from "../../../test/support/createBarrier";
import { refreshClock } from "../device/deviceThunks";
import { fetchWeather } from "../weather/weatherThunks";

import { openSession } from "./openSession";

describe("a session", () => {
  it("closes its connection if the stored state fails to load", async () => {
    const services = await prepareSignedInPhone();
    const connection = await services.openSqlConnection("garden.db");
    jest.spyOn(connection, "closeAsync");
    services.push.getPermission = () =>
      Promise.reject(new Error("getPermission failed"));

    await expect(
      openSession(
        { ...services, openSqlConnection: async () => connection },
        TEST_ACCOUNT
      )
    ).rejects.toThrow("getPermission failed");

    expect(connection.closeAsync).toHaveBeenCalled();
  });

  it("ignores a response that arrives after it has closed", async () => {
    const services = await prepareSignedInPhone();
    const barrier = createBarrier();
    services.backend.callables.getWeather = () =>
      barrier.waitForRelease().then(() => ({ snapshots: [] }));
    const { store, closeSession } = await openSession(services, TEST_ACCOUNT);
    const request = store.dispatch(fetchWeather());

    await closeSession();
    barrier.releaseRequest();

    await expect(request).resolves.toBeUndefined();
  });

  it("leaves no reminder if Auth signs out while it is opening", async () => {
    const services = await prepareSignedInPhone({
      garden: buildSpaceWithPlants([{}]),
    });
    await writeSavedAccount(TEST_ACCOUNT);
    const barrier = createBarrier();
    services.push.getPermission = () =>
      barrier.waitForRelease().then(() => "granted");
    await launchApp(services);

    await runExternalEvent(services.backend.auth.signOut);
    await runExternalEvent(barrier.releaseRequest);

    expect(services.push.calls.slice(-2)).toEqual(["schedule", "cancel"]);
  });
});

describe("a change of time zone", () => {
  it("reschedules the reminders while the app stays open", async () => {
    const services = await prepareSignedInPhone({
      garden: buildSpaceWithPlants([{}]),
    });
    const { store, closeSession } = await openSession(services, TEST_ACCOUNT);
    jest.spyOn(services.push, "schedule");

    services.clock.getTimeZone.mockReturnValue("Europe/London");
    store.dispatch(refreshClock());
    await closeSession();

    expect(services.push.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({ timeZone: "Europe/London" }),
      expect.any(Array)
    );
  });

  it("reaches the profile on the server", async () => {
    const { backend, clock } = await renderApp({
      profile: { timeZone: "Africa/Cairo" },
    });

    clock.getTimeZone.mockReturnValue("Europe/London");
    await bringAppToForeground();

    expect(
      await backend.createGardenRemote(TEST_ACCOUNT.uid).fetchProfile()
    ).toMatchObject({ timeZone: "Europe/London" });
  });
});
