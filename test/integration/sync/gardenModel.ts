import isEqual from "fast-deep-equal";

import type { GardenMutation, SyncedCollection } from "@/helpers/database";
import { PROFILE_KEY } from "@/helpers/database/documents";
import { getMutationKey } from "@/helpers/database/planWrites";
import type { DocumentFields } from "@gharsa/domain";

import type { Garden } from "./gardenOperations";

interface RecordHistory {
  collection: SyncedCollection;
  createdFields: DocumentFields;
  /** The last value that each phone gave to each field. */
  editsByPhone: Record<string, DocumentFields>;
  /** Every parent that the record has had on any phone. */
  parentIds: string[];
  isDeleted: boolean;
}

/** Records what the gardener did, and checks a synced garden against it. */
export function createGardenModel() {
  const histories = new Map<string, RecordHistory>();

  function addHistory(
    collection: SyncedCollection,
    id: string,
    createdFields: DocumentFields
  ) {
    const parentId = createdFields.spaceId ?? createdFields.userPlantId;
    const parentIds = parentId ? [String(parentId)] : [];
    histories.set(id, {
      collection,
      createdFields,
      editsByPhone: {},
      parentIds,
      isDeleted: false,
    });
  }

  function recordMutation(phoneName: string, mutation: GardenMutation) {
    const { collection, id } = getMutationKey(mutation);
    if (mutation.kind === "create") {
      addHistory(collection, id, mutation.record);
    }
    const history = histories.get(id)!;
    history.isDeleted ||= mutation.kind === "delete";
    if ("fields" in mutation) {
      const edits = { ...history.editsByPhone[phoneName], ...mutation.fields };
      history.editsByPhone[phoneName] = edits;
      if ("spaceId" in edits) {
        history.parentIds.push(String(edits.spaceId));
      }
    }
  }

  function hasLostEdit(
    { createdFields, editsByPhone }: RecordHistory,
    record: DocumentFields
  ) {
    const edits = Object.values(editsByPhone);
    return Object.keys(Object.assign({}, createdFields, ...edits)).some(
      (field) => {
        const editedValues = edits
          .filter((edit) => field in edit)
          .map((edit) => edit[field]);
        const candidates =
          editedValues.length > 0 ? editedValues : [createdFields[field]];
        return !candidates.some((value) => isEqual(value, record[field]));
      }
    );
  }

  /** One message for each way in which `garden` contradicts the history. */
  function findViolations(garden: Garden): string[] {
    const { profile, spaces, plants, careLogs, growthEntries, careDays } =
      garden;
    const records = [
      { ...profile, id: PROFILE_KEY.id },
      ...spaces,
      ...plants,
      ...careLogs,
      ...growthEntries,
    ];
    const recordsById = new Map<string, DocumentFields>(
      records.map((record) => [record.id, { ...record }])
    );
    const careDates = new Set<unknown>(careDays.map(({ date }) => date));

    const duplicates = records
      .filter(({ id }) => !histories.has(id))
      .map(({ id }) => `duplicated: ${id}`);
    const violations = [...histories].flatMap(([id, history]) => {
      const { collection, createdFields, parentIds, isDeleted } = history;
      const record = recordsById.get(id);
      const checks = {
        restored: record && isDeleted,
        lost:
          !record &&
          !isDeleted &&
          parentIds.every((parentId) => recordsById.has(parentId)),
        lostEdit: record && hasLostEdit(history, record),
        lostCareDay:
          collection === "careLogs" &&
          !isDeleted &&
          !careDates.has(createdFields.localDate),
      };
      return Object.entries(checks)
        .filter(([, isViolated]) => isViolated)
        .map(([name]) => `${name}: ${collection}/${id}`);
    });
    return [...duplicates, ...violations];
  }

  addHistory(PROFILE_KEY.collection, PROFILE_KEY.id, {});
  return { recordMutation, findViolations };
}

export type GardenModel = ReturnType<typeof createGardenModel>;
