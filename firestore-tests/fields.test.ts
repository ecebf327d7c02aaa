import { randomUUID } from "node:crypto";

import { doc, setDoc } from "firebase/firestore/lite";

import type { SyncedCollection } from "@/helpers/database";
import { getDocumentSchema } from "@/helpers/database/documentSchemas";
import { getDocumentPath } from "@/helpers/firebase/paths";
import * as domain from "@gharsa/domain";

import { addUpdatedAt, buildDocument, GARDEN_COLLECTIONS } from "./documents";
import {
  isAllowed,
  OWNER_UID,
  setUpRulesEnvironment,
} from "./setUpRulesEnvironment";

interface Samples {
  valid: readonly unknown[];
  invalid: readonly unknown[];
}

function sampleText(minLength: number, maxLength: number): Samples {
  return {
    valid: [
      "a".repeat(minLength),
      "غ".repeat(maxLength),
      "🌱".repeat(maxLength / 2),
    ],
    invalid: [
      "a".repeat(minLength - 1),
      "a".repeat(maxLength + 1),
      ["a", "b"],
      null,
    ],
  };
}

function sampleRange(min: number, max: number): Samples {
  return { valid: [min, max], invalid: [min - 1, max + 1, "1", null] };
}

function sampleEnum(valid: readonly unknown[]): Samples {
  return { valid, invalid: ["other", 1, null] };
}

function allowNull({ valid, invalid }: Samples): Samples {
  return {
    valid: [...valid, null],
    invalid: invalid.filter((value) => value !== null),
  };
}

const BOOLEAN = sampleEnum([true, false]);
const UUID = sampleEnum([randomUUID()]);
const INSTANT = {
  valid: [0, Date.parse("2100-01-01")],
  invalid: [-1, 1.5, "1", null],
};
const DATE = {
  valid: ["2027-01-01", "2027-12-31", "2028-02-29"],
  invalid: [
    "2027-13-01",
    "2027-02-29",
    "2027-04-31",
    "2027-01-01T00:00",
    20270101,
    null,
  ],
};
const NOTE = allowNull(sampleText(1, domain.MAX_NOTE_LENGTH));
const MEDIA_PATH = `/serveMedia/${"a".repeat(32)}`;
const MEDIA_URL = {
  valid: [MEDIA_PATH, null],
  invalid: [`https://example.com${MEDIA_PATH}`, 1],
};
const LOCATION = {
  lat: 30,
  lon: 31.2,
  cityNameAr: "القاهرة",
  cityNameEn: null,
};
const POSTPONEMENT = { at: 1, untilDate: "2027-01-01" };

const SAMPLES: Record<SyncedCollection, Record<string, Samples>> = {
  profile: {
    displayName: sampleText(
      domain.MIN_DISPLAY_NAME_LENGTH,
      domain.MAX_DISPLAY_NAME_LENGTH
    ),
    avatarUrl: MEDIA_URL,
    language: sampleEnum(domain.LANGUAGES),
    timeZone: sampleText(1, 64),
    location: {
      valid: [LOCATION, null],
      invalid: [
        "Cairo",
        { lat: 30, lon: 31.2 },
        { ...LOCATION, lat: 91 },
        { ...LOCATION, lon: -181 },
        {
          ...LOCATION,
          cityNameEn: "a".repeat(domain.MAX_CITY_NAME_LENGTH + 1),
        },
      ],
    },
    climate: allowNull(sampleEnum(domain.CLIMATES)),
  },
  spaces: {
    name: sampleText(1, domain.MAX_SPACE_NAME_LENGTH),
    type: sampleEnum(domain.SPACE_TYPES),
    outdoor: BOOLEAN,
    hasRainCover: BOOLEAN,
    addedAt: INSTANT,
  },
  plants: {
    spaceId: UUID,
    catalogPlantId: {
      valid: ["sweet-pepper"],
      invalid: ["", "a/b", "a".repeat(65), 1, null],
    },
    nickname: allowNull(sampleText(1, domain.MAX_NICKNAME_LENGTH)),
    plantedAt: DATE,
    container: sampleEnum(domain.CONTAINERS),
    archived: BOOLEAN,
    addedAt: INSTANT,
    addedDate: DATE,
    initialWateredDate: allowNull(DATE),
    baseWaterDaysOverride: allowNull(
      sampleRange(domain.MIN_BASE_WATER_DAYS, domain.MAX_BASE_WATER_DAYS)
    ),
    postponement: {
      valid: [POSTPONEMENT, null],
      invalid: [2, { at: 1 }, { ...POSTPONEMENT, at: "now" }],
    },
  },
  careLogs: {
    userPlantId: UUID,
    type: sampleEnum(domain.CARE_TYPES),
    at: INSTANT,
    localDate: DATE,
    earliestDueDate: allowNull(DATE),
    quantity: {
      valid: [0.001, domain.MAX_HARVEST_QUANTITY, null],
      invalid: [0, domain.MAX_HARVEST_QUANTITY + 1, NaN, "1"],
    },
    unit: allowNull(sampleEnum(domain.HARVEST_UNITS)),
    note: NOTE,
  },
  growthEntries: {
    userPlantId: UUID,
    at: DATE,
    addedAt: INSTANT,
    heightCm: allowNull(sampleRange(0, domain.MAX_HEIGHT_CM)),
    photoUrl: MEDIA_URL,
    note: NOTE,
  },
};

const clients = setUpRulesEnvironment();

function buildFields(
  collection: SyncedCollection,
  overrides: domain.DocumentFields
) {
  return collection === "profile"
    ? addUpdatedAt(overrides)
    : { ...buildDocument(collection), ...overrides };
}

function canWrite(collection: SyncedCollection, fields: domain.DocumentFields) {
  const path = getDocumentPath(OWNER_UID, { collection, id: randomUUID() });
  return isAllowed(setDoc(doc(clients.owner, path), fields));
}

describe.each(["profile", ...GARDEN_COLLECTIONS] as const)(
  "in %s",
  (collection) => {
    test.each(Object.entries(SAMPLES[collection]))(
      "the rules and the schema agree on %s",
      async (field, { valid, invalid }) => {
        for (const value of [...valid, ...invalid]) {
          const fields = buildFields(collection, { [field]: value });
          const isValid = valid.includes(value);

          expect({
            value,
            rules: await canWrite(collection, fields),
            schema: getDocumentSchema(collection, fields).safeParse(fields)
              .success,
          }).toEqual({ value, rules: isValid, schema: isValid });
        }
      }
    );

    test.each([{ role: "editor" }, { points: 100 }])(
      "the extra field %j is denied",
      async (field) => {
        expect(await canWrite(collection, buildFields(collection, field))).toBe(
          false
        );
      }
    );
  }
);

test.each([
  ["profile", { location: { ...LOCATION, street: "Tahrir" } }],
  ["plants", { postponement: { ...POSTPONEMENT, reason: "wet" } }],
] as const)(
  "an extra field inside a map of %s is denied",
  async (collection, field) => {
    expect(await canWrite(collection, buildFields(collection, field))).toBe(
      false
    );
  }
);

test.each(GARDEN_COLLECTIONS)(
  "every field of %s is required",
  async (collection) => {
    for (const field of Object.keys(buildDocument(collection))) {
      const fields = buildDocument(collection);
      delete fields[field];

      expect([field, await canWrite(collection, fields)]).toEqual([
        field,
        false,
      ]);
    }
  }
);
