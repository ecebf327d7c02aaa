import { screen } from "@testing-library/react-native";
import { BackHandler, Linking, Platform } from "react-native";

import { PROFILE_KEY } from "@/helpers/database/documents";
import { BackendError } from "@/helpers/errors/BackendError";
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  runExternalEvent,
  TEST_ACCOUNT,
} from "@/test-utils";
import { getServerProfile, MANSOURA } from "@/test-utils/profileFixtures";

import { CAIRO_LOCATION } from "../../../dev/fakes/locations";

const DEVICE_COORDINATES = { lat: 31.1, lon: 31.3 };
const RESTORED_PROFILE = {
  displayName: "Salma",
  language: "en",
  location: CAIRO_LOCATION,
};

/** A signed-in phone with no local data, whose account has `serverProfile`. */
function prepareNewPhone(serverProfile?) {
  const services = createTestServices();
  const remote = services.backend.createGardenRemote(TEST_ACCOUNT.uid);
  if (serverProfile)
    remote.setDocument("profile", PROFILE_KEY.id, serverProfile);
  services.backend.account.setValue(TEST_ACCOUNT);
  return { services, remote };
}

async function openNameStep() {
  const { services } = prepareNewPhone();
  await launchApp(services);
  return services;
}

function openStep(onboardingStep) {
  const services = createTestServices();
  services.push.permission = "undetermined";
  return renderApp({
    services,
    profile: { location: null },
    settings: { onboardingStep },
  });
}

async function openLocationStep(locationResult) {
  const services = await openStep("location");
  services.location.requestLocation.mockResolvedValue(locationResult);
  return services;
}

async function submitName(name) {
  await fillField("Your name", name);
  await pressControl("Continue");
}

afterEach(() => jest.useRealTimers());

describe("name step", () => {
  it("saves the trimmed name", async () => {
    const services = await openNameStep();

    await submitName("  Salma ");

    expect(await getServerProfile(services)).toMatchObject({
      displayName: "Salma",
    });
    expect(screen.getByLabelText("Step 2 of 4")).toBeOnTheScreen();
  });

  it("refuses a name of spaces only", async () => {
    await openNameStep();

    await submitName("    ");

    expect(screen.getByText(/at least two letters/)).toBeOnTheScreen();
  });

  it("shows the saved name after Back", async () => {
    await openNameStep();
    await submitName("Salma");

    await pressControl("Back");

    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Salma");
  });

  it("lets a user with the wrong address sign out", async () => {
    await openNameStep();

    await pressControl("Sign out");

    expect(screen.getByText("Always know when to water")).toBeOnTheScreen();
  });
});

describe("language step", () => {
  it("warns of the restart only once the other language is selected", async () => {
    await openStep("language");
    expect(screen.queryByText(/^Gharsa restarts/)).not.toBeOnTheScreen();

    await pressControl("العربية", "radio");

    expect(screen.getByText(/^Gharsa restarts/)).toBeOnTheScreen();
  });

  it("resumes at the location step, in Arabic, after the reload", async () => {
    const services = await openStep("language");
    // A reload ends the process, so `setDirection` never resolves.
    jest
      .spyOn(services.layoutDirection, "setDirection")
      .mockReturnValueOnce(new Promise(() => {}));
    await pressControl("العربية", "radio");
    await pressControl("Continue");

    await restartApp(services);

    expect(screen.getByText("أين حديقتك؟")).toBeOnTheScreen();
    expect(await getServerProfile(services)).toMatchObject({ language: "ar" });
  });

  it("returns to the name step on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const platformOverride = jest.replaceProperty(Platform, "OS", "android");
    await openStep("language");
    platformOverride.restore();

    await runExternalEvent(() =>
      addListener.mock.calls.findLast(([, listener]) => listener(undefined))
    );

    expect(screen.getByLabelText("Step 1 of 4")).toBeOnTheScreen();
  });
});

describe("location step", () => {
  it("explains before it requests the permission", async () => {
    const { location } = await openStep("location");

    expect(screen.getByText(/never your address/)).toBeOnTheScreen();
    expect(location.requestLocation).not.toHaveBeenCalled();
  });

  it("saves the phone's coordinates under the nearest city's name", async () => {
    const services = await openLocationStep({
      status: "found",
      coordinates: DEVICE_COORDINATES,
    });
    services.backend.callables.findNearestCity = () => ({ city: MANSOURA });

    await pressControl("Use my location");

    expect(await getServerProfile(services)).toMatchObject({
      location: { ...DEVICE_COORDINATES, cityNameEn: "Mansoura" },
    });
  });

  it("keeps the coordinates when the city lookup fails", async () => {
    await openLocationStep({
      status: "found",
      coordinates: DEVICE_COORDINATES,
    });

    await pressControl("Use my location");

    expect(screen.getByText(/^Near .31\.1°, 31\.3°/)).toBeOnTheScreen();
  });

  it.each(["denied", "unavailable"])(
    "links to Settings when the location is %s",
    async (status) => {
      const openSettings = jest.spyOn(Linking, "openSettings").mockClear();
      await openLocationStep({ status });
      await pressControl("Use my location");

      await pressControl("Open Settings");

      expect(openSettings).toHaveBeenCalledTimes(1);
    }
  );

  it("continues with a city from the search", async () => {
    const { backend } = await openStep("location");
    backend.callables.searchCities = () => ({ cities: [MANSOURA] });
    await pressControl("Search for my city");
    await fillField("Search for a city", "mans");
    await pressControl(/^Mansoura/);

    await pressControl("Continue");

    expect(screen.getByLabelText("Step 4 of 4")).toBeOnTheScreen();
  });

  it("can be skipped", async () => {
    await openStep("location");

    await pressControl("Not now");

    expect(screen.getByLabelText("Step 4 of 4")).toBeOnTheScreen();
  });
});

describe("reminders step", () => {
  it("opens Garden once the permission is granted", async () => {
    const { push } = await openStep("reminders");

    await pressControl("Turn on reminders");

    expect(push.permission).toBe("granted");
    expect(screen.getByText("Add your first space")).toBeOnTheScreen();
  });

  it("can be skipped without a permission request", async () => {
    const { push } = await openStep("reminders");

    await pressControl("Not now");

    expect(push.calls).not.toContain("register");
    expect(screen.getByText("Add your first space")).toBeOnTheScreen();
  });

  it("explains the badges after a denial, and goes on to Garden", async () => {
    const { push } = await openStep("reminders");
    jest.spyOn(push, "register").mockResolvedValue("denied");

    await pressControl("Turn on reminders");
    expect(screen.getByText(/still get a badge/)).toBeOnTheScreen();
    await pressControl("Go to my garden");

    expect(screen.getByText("Add your first space")).toBeOnTheScreen();
  });
});

describe("a returning user on a new phone", () => {
  it("is asked only about reminders", async () => {
    await launchApp(prepareNewPhone(RESTORED_PROFILE).services);

    expect(screen.getByText("Never miss a watering")).toBeOnTheScreen();
  });

  it("is asked for a location that the profile lacks", async () => {
    await launchApp(
      prepareNewPhone({ ...RESTORED_PROFILE, location: null }).services
    );

    expect(screen.getByText("Where is your garden?")).toBeOnTheScreen();
  });

  it("gets the profile's language", async () => {
    await launchApp(
      prepareNewPhone({ ...RESTORED_PROFILE, language: "ar" }).services
    );

    expect(screen.getByText("لن يفوتك موعد ري")).toBeOnTheScreen();
  });

  it("can start when the first sync fails", async () => {
    const { services, remote } = prepareNewPhone(RESTORED_PROFILE);
    jest
      .spyOn(remote, "fetchProfile")
      .mockRejectedValue(new BackendError({ code: "unreachable" }));

    await launchApp(services);

    expect(screen.getByLabelText("Your name")).toBeOnTheScreen();
  });

  it("can start when the first sync exceeds the timeout", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    const { services, remote } = prepareNewPhone(RESTORED_PROFILE);
    jest.spyOn(remote, "fetchProfile").mockReturnValue(new Promise(() => {}));
    await launchApp(services);
    expect(screen.getByText("Getting things ready…")).toBeOnTheScreen();

    await runExternalEvent(() => jest.advanceTimersByTime(5000));

    expect(screen.getByLabelText("Your name")).toBeOnTheScreen();
  });

  it("skips the answered steps when the profile arrives late", async () => {
    const { services } = prepareNewPhone(RESTORED_PROFILE);
    services.network.setValue(false);
    await launchApp(services);
    expect(screen.getByLabelText("Your name")).toBeOnTheScreen();

    await runExternalEvent(() => services.network.setValue(true));

    expect(screen.getByText("Never miss a watering")).toBeOnTheScreen();
  });
});
