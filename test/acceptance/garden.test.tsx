import { screen, within } from "@testing-library/react-native";

import {
  fillField,
  pickDateTime,
  pressControl,
  runExternalEvent,
} from "@/test-utils";
import { catalogPlants } from "@gharsa/content";
import { UTC_DAY_MS } from "@gharsa/domain";

import { createFakePushService } from "../../dev/fakes/createFakePushService";
import {
  launchOnEmulators,
  MIDDAY_TIME_ZONE,
} from "../support/launchOnEmulators";

function getWeekdayInDays(dayCount) {
  return new Date(Date.now() + dayCount * UTC_DAY_MS).toLocaleDateString("en", {
    weekday: "long",
    timeZone: MIDDAY_TIME_ZONE,
  });
}

async function addBalcony(placement = "Outdoors") {
  await pressControl("Add your first space");
  await pressControl(placement, "radio");
  await pressControl("Save");
}

/** Basil in a medium pot needs water every 3 days. */
async function fillBasilForm(lastWatered) {
  await pressControl("Add a plant to Balcony");
  await pressControl("Basil");
  await pressControl(lastWatered, "radio");
}

async function addBasilDueTomorrow(placement) {
  await addBalcony(placement);
  await fillBasilForm("2 days ago");
  await pressControl("Add to garden");
}

it("shows a new account the empty garden", async () => {
  await launchOnEmulators();

  expect(
    await screen.findByRole("button", { name: "Add your first space" })
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /^Water / })
  ).not.toBeOnTheScreen();
});

it("schedules a 4-day plant in a medium pot 3 days after its watering", async () => {
  const { nameEn } = catalogPlants.find(
    ({ baseWaterDays }) => baseWaterDays === 4
  );
  await launchOnEmulators();
  await addBalcony();
  await pressControl("Add a plant to Balcony");
  await fillField("Search in English or العربية", nameEn);
  await pressControl(nameEn);
  await pressControl("Medium", "radio");
  await pressControl("Add to garden");

  await pressControl(`Water ${nameEn} now`);

  expect(
    screen.getByText(`${getWeekdayInDays(3)} · in 3 days`)
  ).toBeOnTheScreen();
});

it("moves an outdoor plant one day for a forecast of 8 mm, and says why", async () => {
  await launchOnEmulators({ weather: { rainNext24mm: 8 } });
  await addBasilDueTomorrow("Outdoors");

  await pressControl("Basil");

  expect(
    await screen.findByRole("heading", {
      name: `Water on ${getWeekdayInDays(2)}`,
    })
  ).toBeOnTheScreen();
  expect(
    screen.getByText(
      `Rain of 8 mm expected, moved to ${getWeekdayInDays(2)}.`,
      { exact: false }
    )
  ).toBeOnTheScreen();
});

it("leaves an indoor plant's date unchanged in the same rain", async () => {
  await launchOnEmulators({ weather: { rainNext24mm: 8 } });

  await addBasilDueTomorrow("Indoors");

  expect(await screen.findByText(/8 mm of rain due/)).toBeOnTheScreen();
  expect(screen.getByText("Tomorrow")).toBeOnTheScreen();
});

it("marks a watering logged offline as pending, and as synced after reconnecting", async () => {
  const { services, remote } = await launchOnEmulators();
  await addBasilDueTomorrow("Outdoors");
  await runExternalEvent(() => services.network.setValue(false));
  await pressControl("Basil");

  await pressControl("Water now");
  const logRow = await screen.findByRole("button", { name: "Watered" });
  expect(within(logRow).getByLabelText("Waiting to sync")).toBeOnTheScreen();

  await runExternalEvent(() => services.network.setValue(true));
  expect(await within(logRow).findByLabelText("Synced")).toBeOnTheScreen();
  screen.unmount();
  expect(await remote.countDocuments("careLogs")).toBe(1);
});

it("shows an overdue badge, and schedules nothing, when notifications are denied", async () => {
  const push = createFakePushService("denied");
  await launchOnEmulators({ serviceOverrides: { push } });
  await addBalcony();
  await fillBasilForm("Earlier");
  await pickDateTime(
    /^Date of the last watering/,
    new Date(Date.now() - 5 * UTC_DAY_MS).toISOString()
  );

  await pressControl("Add to garden");

  expect(screen.getByText("Overdue by 2 days")).toBeOnTheScreen();
  expect(push.calls).not.toContain("schedule");
});
