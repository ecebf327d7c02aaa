import { screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  buildSpaceWithPlants,
  createTestServices,
  pressControl,
  renderApp,
  runExternalEvent,
} from "@/test-utils";

describe("the morning reminder", () => {
  it("groups the plants that are due on one morning", async () => {
    const { push } = await renderApp({
      garden: buildSpaceWithPlants([
        { wateredDaysAgo: 1 },
        { nickname: "Mint", wateredDaysAgo: 1 },
      ]),
    });

    expect(push.scheduledReminders[0]).toEqual({
      date: "2027-05-18",
      title: "2 plants need water today",
      body: "Basil, Mint",
    });
  });

  it("names six plants and counts the rest", async () => {
    const { push } = await renderApp({
      garden: buildSpaceWithPlants(
        [..."ABCDEFGH"].map((nickname) => ({ nickname }))
      ),
    });

    expect(push.scheduledReminders[0].body).toBe("A, B, C, D, E, F and 2 more");
  });

  it("is written in the app's language", async () => {
    const { push } = await renderApp({
      language: "ar",
      garden: buildSpaceWithPlants([{}]),
    });

    expect(push.scheduledReminders[0]).toMatchObject({
      title: "نبتة واحدة تحتاج إلى الري اليوم",
      body: "ريحان",
    });
  });

  it("is dropped when the only due plant is watered at 07:30", async () => {
    const services = createTestServices();
    services.clock.setNow(Date.parse("2027-05-16T07:30:00+03:00"));
    await renderApp({
      services,
      garden: buildSpaceWithPlants([{ wateredDaysAgo: 3 }]),
    });
    expect(services.push.scheduledReminders[0].date).toBe("2027-05-16");

    await pressControl("Water Basil now");

    expect(services.push.scheduledReminders[0].date).toBe("2027-05-19");
  });

  it("leaves out an archived plant", async () => {
    const { push } = await renderApp({
      garden: buildSpaceWithPlants([{ archived: true }, { nickname: "Mint" }]),
    });

    expect(push.scheduledReminders[0].body).toBe("Mint");
  });

  it("is rebuilt when the app returns to the foreground", async () => {
    const { push, clock } = await renderApp({
      garden: buildSpaceWithPlants([{}]),
    });

    clock.setNow(Date.parse("2027-06-10T09:00:00+03:00"));
    await bringAppToForeground();

    expect(push.scheduledReminders[0].date).toBe("2027-06-11");
  });

  it("starts once the permission is granted in Settings", async () => {
    const services = createTestServices();
    services.push.permission = "denied";
    await renderApp({ services, garden: buildSpaceWithPlants([{}]) });

    services.push.permission = "granted";
    await bringAppToForeground();

    expect(services.push.scheduledReminders).toHaveLength(30);
  });

  it("is cancelled by a sign-out", async () => {
    const { push, backend } = await renderApp({
      garden: buildSpaceWithPlants([{}]),
    });

    await runExternalEvent(backend.auth.signOut);

    expect(push.scheduledReminders).toEqual([]);
  });

  it("opens Garden when it is tapped", async () => {
    const { push } = await renderApp({ garden: buildSpaceWithPlants([{}]) });
    await pressControl("Basil");
    await pressControl("Log care");

    await runExternalEvent(push.pressReminder);

    expect(
      screen.getByRole("heading", { name: "My garden" })
    ).toBeOnTheScreen();
  });
});
