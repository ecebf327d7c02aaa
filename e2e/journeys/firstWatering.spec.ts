import { randomUUID } from "node:crypto";

import {
  formatDateNoun,
  formatDatePhrase,
} from "@/helpers/calendar/formatDate";
import { addDays, getLocalDate, getLocalizedField } from "@gharsa/domain";

import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { WEATHER_PRESETS } from "../../dev/fakes/weatherPresets";
import { SEED_TIME_ZONE } from "../../dev/seed/seedAccount";
import { expect, test } from "../support/test";

function resetCairoWeather({ app }) {
  const { lat, lon } = CAIRO_LOCATION;
  return app.callDevFunction("devSetWeather", {
    lat,
    lon,
    weather: WEATHER_PRESETS.mild.weather,
  });
}

// Every account in Cairo shares its weather, the seeded ones included.
test.beforeEach(resetCairoWeather);
test.afterEach(resetCairoWeather);

test("a new gardener sees rain postpone a basil, and waters it", async ({
  app,
  t,
  language,
}) => {
  const email = `${randomUUID().slice(0, 8)}@gharsa.test`;
  const cairo = getLocalizedField(CAIRO_LOCATION, "cityName", language);
  const basil = language === "ar" ? "ريحان" : "Basil";
  const today = getLocalDate(Date.now(), SEED_TIME_ZONE);

  function getDueHeading(dayCount) {
    const when = formatDatePhrase(t, addDays(today, dayCount), today);
    return app.getText(t("watering.due", { when }));
  }

  await test.step("sign in with the e-mailed code", async () => {
    await app.openApp();
    await app.pressControl(t("auth.welcome.action"));
    await app.fillField(t("auth.email.label"), email);
    await app.pressControl(t("auth.email.action"));
    await expect(app.getText(t("auth.code.title"))).toBeVisible();
    const { code } = await app.callDevFunction("devGetLastCode", { email });
    await app.fillField(t("auth.code.label"), code);
  });

  await test.step("finish onboarding in Cairo", async () => {
    await app.fillField(t("profile.name.label"), "Salma");
    await app.pressControl(t("auth.onboarding.continue"));
    await expect(
      app.getText(t("auth.onboarding.language.title"))
    ).toBeVisible();
    await app.pressControl(t("auth.onboarding.continue"));
    await app.pressControl(t("auth.onboarding.location.search"));
    await app.fillField(t("profile.citySearch.label"), cairo);
    await app.pressControl(cairo);
    await app.pressControl(t("auth.onboarding.continue"));
    await app.pressControl(t("auth.onboarding.reminders.action"));
  });

  await test.step("add a balcony and a basil that is due tomorrow", async () => {
    await app.pressControl(t("garden.empty.action"));
    await app.pressControl(t("common.save"));
    await app.pressControl(new RegExp(t("space.emptyMessage")));
    await app.fillField(t("plant.picker.search"), basil);
    await app.pressControl(`${basil} Ocimum`);
    await app.pressControl(t("plant.lastWatered.twoDaysAgo"), "radio");
    await app.pressControl(t("plant.addToGarden"));
    await expect(
      app.getControl(t("watering.waterPlant", { name: basil }))
    ).toBeVisible();
    await app.pressControl(basil);
    await expect(getDueHeading(1)).toBeVisible();
  });

  await test.step("a forecast of 8 mm moves the date by one day", async () => {
    await app.pressDevMenuItem(WEATHER_PRESETS.forecast.label);
    const date = formatDateNoun(t, addDays(today, 2), today);
    await expect(getDueHeading(2)).toBeVisible();
    await expect(
      app.getText(t("watering.reasons.forecast", { mm: 8, date }))
    ).toBeVisible();
  });

  await test.step("watering starts the next interval", async () => {
    await app.pressControl(t("watering.waterNow"));
    await expect(getDueHeading(3)).toBeVisible();
  });
});
