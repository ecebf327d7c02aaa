import { citySchema, roundCoordinates } from "@gharsa/domain";

import { createCitySearch } from "../../functions/src/cities/citySearch";
import { findNearestCity } from "../../functions/src/cities/findNearestCity";

import { buildCityData } from "./buildCityData";
import { readListedCityNames } from "./cityNames";

const cityData = buildCityData();
const cities = cityData.records.map(({ city }) => city);
const searchCities = createCitySearch(cityData);

describe("the city list", () => {
  it("has only valid cities", () => {
    expect(cities.length).toBeGreaterThan(7000);
    expect(
      cities.filter((city) => !citySchema.safeParse(city).success)
    ).toEqual([]);
  });

  it("has every city of the display name list", () => {
    const cityIds = new Set(cities.map(({ id }) => id));

    expect(
      [...readListedCityNames().keys()].filter((id) => !cityIds.has(id))
    ).toEqual([]);
  });

  it("shows no Persian or Urdu letter in an Arabic name", () => {
    expect(
      cities.filter(({ nameAr }) => /[\u0671-\u06FF]/.test(nameAr))
    ).toEqual([]);
  });

  it.each(["Ar", "En"] as const)(
    "has no two cities with the same name%s and country",
    (suffix) => {
      const labels = cities.map(
        (city) => `${city[`name${suffix}`]}|${city[`country${suffix}`]}`
      );

      expect(new Set(labels).size).toBe(cities.length);
    }
  );
});

describe("city search", () => {
  describe.each(
    Object.entries({
      "a display name": {
        Mansoura: "Mansoura",
        المنصورة: "Mansoura",
        Cairo: "Cairo",
        Jeddah: "Jeddah",
        Mecca: "Mecca",
        عمان: "Amman",
        باريس: "Paris",
      },
      "a number": {
        "6 أكتوبر": "6th of October City",
        "٦ اكتوبر": "6th of October City",
      },
      "an Arabic spelling variant": {
        القاهره: "Cairo",
        اسكندريه: "Alexandria",
        الطايف: "Taif",
        "\u200F الزرقا ": "Zarqa",
      },
      "a prefix": {
        Alex: "Alexandria",
        sharm: "Sharm El Sheikh",
        القاه: "Cairo",
      },
      "other spacing": {
        "بور سعيد": "Port Said",
        كفرالشيخ: "Kafr El Sheikh",
        abudhabi: "Abu Dhabi",
      },
      "an article or a kind of place": {
        "El Mansoura": "Mansoura",
        "محافظة الجيزة": "Giza",
      },
      "another transliteration": {
        Mansoorah: "Mansoura",
        Zarka: "Zarqa",
        Beyrouth: "Beirut",
        "st petersburg": "Saint Petersburg",
      },
      "a typo": {
        Dubia: "Dubai",
        Hurgada: "Hurghada",
        القاهرا: "Cairo",
        Fujeira: "Fujairah",
        Alixandrea: "Alexandria",
      },
      "a country or a district": {
        "جدة السعودية": "Jeddah",
        "Mansura Egypt": "Mansoura",
        "Smouha, Alexandria": "Alexandria",
      },
    })
  )("with %s", (_kind, expectedNames) => {
    it.each(Object.entries(expectedNames))(
      "finds %s as %s",
      (query, expectedName) => {
        expect(searchCities(query)[0]?.nameEn).toBe(expectedName);
      }
    );
  });

  it.each([
    ["Mansoura", "Egypt"],
    ["Alexandria", "Egypt"],
    ["طرابلس", "Libya"],
    ["Tripoli Lebanon", "Lebanon"],
  ])("puts the %s of %s first", (query, expectedCountry) => {
    expect(searchCities(query)[0]?.countryEn).toBe(expectedCountry);
  });

  it("distinguishes a same-named city by a bigger one near it", () => {
    expect(searchCities("Columbus").slice(0, 2)).toMatchObject([
      { countryEn: "US" },
      { countryEn: "Near Atlanta, US" },
    ]);
  });

  it("returns at most 10 cities", () => {
    expect(searchCities("a")).toHaveLength(10);
  });

  it.each(["", "  ", "?!", "zzzzqq"])("finds nothing for %j", (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe("the nearest city", () => {
  it.each([
    ["Tahrir Square", 30.044, 31.236, "Cairo"],
    ["Heliopolis", 30.09, 31.32, "Cairo"],
    ["the Fifth Settlement", 30.01, 31.47, "New Cairo"],
    ["central Sharjah", 25.34, 55.39, "Sharjah"],
    ["central Mosul", 36.34, 43.13, "Mosul"],
    ["Brooklyn", 40.68, -73.96, "New York"],
    ["the Western Desert", 25, 26, undefined],
  ])("to %s (%d, %d) is %s", (_place, lat, lon, expectedName) => {
    const position = roundCoordinates({ lat, lon });

    expect(findNearestCity(cityData.records, position)?.nameEn).toBe(
      expectedName
    );
  });
});
