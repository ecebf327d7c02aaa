import * as Location from "expo-location";

import { phoneLocation } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

it("rounds the position to 0.1°", async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 30.04442, longitude: 31.27571 },
  });

  expect(await phoneLocation.requestLocation()).toEqual({
    status: "found",
    coordinates: { lat: 30, lon: 31.3 },
  });
});

it("reports a denied permission", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });

  expect(await phoneLocation.requestLocation()).toEqual({ status: "denied" });
});

it("reports a position that cannot be read", async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(
    new Error("Location services are disabled")
  );

  expect(await phoneLocation.requestLocation()).toEqual({
    status: "unavailable",
  });
});

it("reports a position that does not arrive within 15 s", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const result = phoneLocation.requestLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: "unavailable" });
});
