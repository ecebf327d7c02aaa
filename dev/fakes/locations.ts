import type { GardenLocation } from "@gharsa/domain";

export const CAIRO_LOCATION: GardenLocation = {
  lat: 30.1,
  lon: 31.2,
  cityNameAr: "القاهرة",
  cityNameEn: "Cairo",
};
