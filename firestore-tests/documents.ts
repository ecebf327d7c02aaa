import { randomUUID } from "node:crypto";

import { serverTimestamp } from "firebase/firestore/lite";

import type { GardenCollection } from "@/helpers/database";
import { createTombstone, type DocumentFields } from "@gharsa/domain";

import {
  buildCareLogCreation,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildSpaceCreation,
} from "../test/support/gardenMutations";

import { USER_PATH } from "./setUpRulesEnvironment";

const CREATIONS = {
  spaces: buildSpaceCreation(),
  plants: buildPlantCreation(randomUUID()),
  careLogs: buildCareLogCreation(randomUUID()),
  growthEntries: buildGrowthEntryCreation(randomUUID()),
};

export const GARDEN_COLLECTIONS = Object.keys(CREATIONS) as GardenCollection[];

const EDITED_FIELDS = {
  spaces: { name: "Roof" },
  plants: { container: "large" },
  careLogs: { at: Date.parse("2030-01-01") },
  growthEntries: { heightCm: 20 },
};

export function getRecordPath(collection: GardenCollection): string {
  return `${USER_PATH}/${collection}/${CREATIONS[collection].id}`;
}

export function addUpdatedAt(fields: DocumentFields): DocumentFields {
  return { updatedAt: serverTimestamp(), ...fields };
}

export function buildDocument(collection: GardenCollection): DocumentFields {
  const { id: _id, ...fields } = CREATIONS[collection].record;
  return addUpdatedAt({ ...fields, createdAt: serverTimestamp() });
}

export function buildEdit(collection: GardenCollection): DocumentFields {
  return addUpdatedAt(EDITED_FIELDS[collection]);
}

export function buildTombstone(collection: GardenCollection): DocumentFields {
  return addUpdatedAt(
    createTombstone(collection, CREATIONS[collection].record, "user")
  );
}
