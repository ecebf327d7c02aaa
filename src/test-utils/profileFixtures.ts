import type { City } from "@gharsa/domain";

import { TEST_ACCOUNT, type TestServices } from "./createTestServices";

export const MANSOURA: City = {
  id: 360761,
  lat: 31,
  lon: 31.4,
  nameAr: "المنصورة",
  nameEn: "Mansoura",
  countryAr: "مصر",
  countryEn: "Egypt",
};

export function getServerProfile({ backend }: TestServices) {
  return backend.createGardenRemote(TEST_ACCOUNT.uid).fetchProfile();
}
