import * as Location from "expo-location";
import pTimeout from "p-timeout";

import { roundCoordinates } from "@gharsa/domain";

import type { LocationService } from "./types";

const POSITION_TIMEOUT_MS = 15_000;

export const phoneLocation: LocationService = {
  async requestLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: "denied" };

    try {
      const { coords } = await pTimeout(
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
        { milliseconds: POSITION_TIMEOUT_MS }
      );
      return {
        status: "found",
        coordinates: roundCoordinates({
          lat: coords.latitude,
          lon: coords.longitude,
        }),
      };
    } catch {
      // Location services are off, or there was no fix before the timeout.
      return { status: "unavailable" };
    }
  },
};
