import { fireEvent, screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  fillField,
  pressControl,
  renderApp,
  runExternalEvent,
} from "@/test-utils";
import { getServerProfile, MANSOURA } from "@/test-utils/profileFixtures";

const SEARCH_LABEL = "Search for a city";
const FOUND_LOCATION = {
  status: "found",
  coordinates: { lat: 24.7, lon: 46.7 },
} as const;

async function openCitySearch() {
  const services = await renderApp();
  const searchCities = jest.fn().mockResolvedValue({ cities: [MANSOURA] });
  services.backend.callables.searchCities = searchCities;
  await pressControl("Profile");
  await pressControl(/^City/);
  return { services, searchCities };
}

it("saves the chosen city and closes", async () => {
  const { services } = await openCitySearch();
  await fillField(SEARCH_LABEL, "mans");

  await pressControl(/^Mansoura/);

  expect(screen.queryByLabelText(SEARCH_LABEL)).not.toBeOnTheScreen();
  expect(await getServerProfile(services)).toMatchObject({
    location: {
      lat: 31,
      lon: 31.4,
      cityNameAr: "المنصورة",
      cityNameEn: "Mansoura",
    },
  });
});

it("sends one request for a burst of keystrokes", async () => {
  const { searchCities } = await openCitySearch();

  for (const text of ["m", "ma", "man "]) {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
  }
  await screen.findByText("Mansoura");

  expect(searchCities.mock.calls).toEqual([[{ query: "man" }]]);
});

it("credits GeoNames under the results", async () => {
  await openCitySearch();

  await fillField(SEARCH_LABEL, "mans");

  expect(await screen.findByText(/GeoNames/)).toBeOnTheScreen();
});

it("shows a skeleton during the request", async () => {
  const { searchCities } = await openCitySearch();
  searchCities.mockReturnValue(new Promise(() => {}));

  await fillField(SEARCH_LABEL, "mans");

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
});

it("names a query that has no results", async () => {
  const { searchCities } = await openCitySearch();
  searchCities.mockResolvedValue({ cities: [] });

  await fillField(SEARCH_LABEL, "xyzzy");

  expect(await screen.findByText("No city matches “xyzzy”")).toBeOnTheScreen();
});

it("repeats a failed search on Retry", async () => {
  const { searchCities } = await openCitySearch();
  searchCities.mockRejectedValueOnce(new BackendError({ code: "timeout" }));
  await fillField(SEARCH_LABEL, "mans");

  await pressControl("Retry");

  expect(await screen.findByText("Mansoura")).toBeOnTheScreen();
});

it("runs a query that was typed offline on reconnect", async () => {
  const { services } = await openCitySearch();
  await runExternalEvent(() => services.network.setValue(false));
  await fillField(SEARCH_LABEL, "mans");
  expect(screen.getByText("You are offline")).toBeOnTheScreen();

  await runExternalEvent(() => services.network.setValue(true));

  expect(await screen.findByText("Mansoura")).toBeOnTheScreen();
});

it("saves the phone's location and closes", async () => {
  const { services } = await openCitySearch();
  services.location.requestLocation.mockResolvedValue(FOUND_LOCATION);

  await pressControl("Use my location");

  expect(screen.queryByLabelText(SEARCH_LABEL)).not.toBeOnTheScreen();
  expect(await getServerProfile(services)).toMatchObject({
    location: FOUND_LOCATION.coordinates,
  });
});

it("keeps a city that was chosen while the phone was locating", async () => {
  const { services } = await openCitySearch();
  let resolveLocation;
  services.location.requestLocation.mockReturnValue(
    new Promise((resolve) => (resolveLocation = resolve))
  );
  await pressControl("Use my location");
  await fillField(SEARCH_LABEL, "mans");
  await pressControl(/^Mansoura/);

  await runExternalEvent(() => resolveLocation(FOUND_LOCATION));

  expect(await getServerProfile(services)).toMatchObject({
    location: { cityNameEn: "Mansoura" },
  });
});
