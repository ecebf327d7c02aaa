import { fireEvent, screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import type { PermissionState } from "@/services/types";
import {
  bringAppToForeground,
  buildSpaceWithPlants,
  createTestServices,
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";
import { getServerProfile } from "@/test-utils/profileFixtures";

async function openProfile(options = {}) {
  const services = await renderApp({
    garden: buildSpaceWithPlants([{}]),
    ...options,
  });
  await pressControl("Profile");
  return services;
}

function openProfileWithPermission(permission: PermissionState) {
  const services = createTestServices();
  services.push.permission = permission;
  return openProfile({ services });
}

async function setRemindersSwitch(isOn) {
  fireEvent(screen.getByLabelText("Watering reminders"), "valueChange", isOn);
  await flushPendingWork();
}

async function saveName(name) {
  await pressControl("Edit name");
  await fillField("Your name", name);
  await pressControl("Save");
}

async function confirmSignOut() {
  await pressControl("Sign out");
  await pressControl("Yes, sign out");
}

describe("account", () => {
  it("shows the name and the address", async () => {
    await openProfile();

    expect(screen.getByRole("heading", { name: "Salma" })).toBeOnTheScreen();
    expect(screen.getByText(/salma@example\.com/)).toBeOnTheScreen();
  });

  it("counts the plants that are not archived", async () => {
    await openProfile({
      garden: buildSpaceWithPlants([{}, {}, { archived: true }]),
    });

    expect(screen.getByLabelText("Plants: 2")).toBeOnTheScreen();
  });

  it("counts two waterings on one day as one day of care", async () => {
    await renderApp({
      garden: buildSpaceWithPlants(Array(2).fill({ wateredDaysAgo: 3 })),
    });
    await pressControl("Water all");

    await pressControl("Profile");

    expect(screen.getByLabelText("Care days: 1")).toBeOnTheScreen();
  });

  it("shows a staff role", async () => {
    const services = createTestServices();
    services.backend.auth.refreshRole.mockResolvedValue("editor");

    await openProfile({ services });

    expect(screen.getByText("Content editor")).toBeOnTheScreen();
  });

  it("shows an edited name", async () => {
    await openProfile();

    await saveName("Salma Adel");

    expect(
      screen.getByRole("heading", { name: "Salma Adel" })
    ).toBeOnTheScreen();
  });

  it("refuses a name of 31 characters", async () => {
    await openProfile();

    await saveName("a".repeat(31));

    expect(screen.getByText("Use at most 30 characters.")).toBeOnTheScreen();
  });
});

describe("links", () => {
  it.each(["Achievements", "Blocked gardeners"])("opens %s", async (name) => {
    await openProfile();

    await pressControl(new RegExp(name));

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it.each([
    ["store", ["Store console"]],
    ["moderator", ["Moderation"]],
    ["editor", ["Editor console"]],
    [null, []],
  ])(
    "offers the role %s only its own console",
    async (role, expectedTitles) => {
      const services = createTestServices();
      services.backend.auth.refreshRole.mockResolvedValue(role);

      await openProfile({ services });

      const titles = screen.queryAllByText(/console$|^Moderation$/);
      expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
    }
  );
});

describe("language", () => {
  it("warns of the restart", async () => {
    await openProfile();

    await pressControl(/^Language/);

    expect(screen.getByText(/^Gharsa restarts/)).toBeOnTheScreen();
  });

  it("is saved in the profile before the reload", async () => {
    const services = await openProfile();
    const setDirection = jest
      .spyOn(services.layoutDirection, "setDirection")
      .mockReturnValue(new Promise(() => {}));
    await pressControl(/^Language/);

    await pressControl("العربية", "radio");

    expect(setDirection).toHaveBeenCalledWith("rtl");
    expect(await getServerProfile(services)).toMatchObject({ language: "ar" });
  });
});

describe("climate", () => {
  it("is suggested from the location", async () => {
    const location = {
      lat: 32,
      lon: 35.9,
      cityNameAr: "عمّان",
      cityNameEn: "Amman",
    };

    await openProfile({ profile: { location } });

    expect(screen.getByText("Mediterranean (automatic)")).toBeOnTheScreen();
  });

  it("can be chosen", async () => {
    const services = await openProfile();
    await pressControl(/^Climate/);

    await pressControl(/^Temperate/, "radio");

    expect(await getServerProfile(services)).toMatchObject({
      climate: "temperate",
    });
  });

  it("can follow the location again", async () => {
    await openProfile({ profile: { climate: "temperate" } });
    await pressControl(/^Climate/);

    await pressControl(/^Automatic/, "radio");

    expect(screen.getByText("Hot and dry (automatic)")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  it("are cancelled when they are switched off", async () => {
    const { push } = await openProfile();
    expect(push.scheduledReminders).not.toEqual([]);

    await setRemindersSwitch(false);

    expect(push.scheduledReminders).toEqual([]);
  });

  it("request an undetermined permission when they are switched on", async () => {
    const { push } = await openProfileWithPermission("undetermined");

    await setRemindersSwitch(true);

    expect(push.scheduledReminders[0]).toMatchObject({ date: "2027-05-19" });
  });

  it("explain the badges when the permission is denied", async () => {
    await openProfileWithPermission("denied");

    expect(screen.getByText(/still get a badge/)).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Open Settings" })
    ).toBeOnTheScreen();
  });

  it("turn on after the permission is granted in Settings", async () => {
    const { push } = await openProfileWithPermission("denied");

    push.permission = "granted";
    await bringAppToForeground();

    expect(
      screen.getByRole("switch", { name: "Watering reminders" })
    ).toBeChecked();
  });
});

describe("sign-out", () => {
  it("returns to Welcome and cancels the reminders", async () => {
    const { push } = await openProfile();

    await confirmSignOut();

    expect(screen.getByText("Always know when to water")).toBeOnTheScreen();
    expect(push.scheduledReminders).toEqual([]);
  });

  it("warns about a pending change", async () => {
    const { network } = await openProfile();
    await runExternalEvent(() => network.setValue(false));
    await saveName("Salma Adel");

    await pressControl("Sign out");

    expect(screen.getByText(/^1 change has not synced/)).toBeOnTheScreen();
  });

  it("does not reject a change whose request it interrupts", async () => {
    const services = await openProfile();
    const remote = services.backend.createGardenRemote(TEST_ACCOUNT.uid);
    let rejectCommit;
    const commitWrites = jest
      .spyOn(remote, "commitWrites")
      .mockReturnValue(
        new Promise((_resolve, reject) => (rejectCommit = reject))
      );
    await saveName("Salma Adel");

    await confirmSignOut();
    await runExternalEvent(() =>
      rejectCommit(new BackendError({ code: "forbidden" }))
    );
    commitWrites.mockRestore();
    await runExternalEvent(() =>
      services.backend.auth.signIn(TEST_ACCOUNT.uid)
    );

    expect(await getServerProfile(services)).toMatchObject({
      displayName: "Salma Adel",
    });
  });
});
