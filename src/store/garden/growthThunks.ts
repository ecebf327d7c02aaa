import type { GrowthEntry, GrowthEntryFormValues } from "@gharsa/domain";

import type { AppThunk } from "../types";

import { type PhotoChange, savePhotoChange } from "./photoThunks";

export function createGrowthEntry(
  userPlantId: string,
  values: GrowthEntryFormValues,
  photoChange: PhotoChange
): AppThunk {
  return (dispatch, _getState, { services }) => {
    const record: GrowthEntry = {
      ...values,
      id: services.createUuid(),
      userPlantId,
      addedAt: services.clock.getNow(),
      photoUrl: null,
    };
    return dispatch(
      savePhotoChange({ type: "growthEntry", id: record.id }, photoChange, [
        { kind: "create", collection: "growthEntries", record },
      ])
    );
  };
}

export function editGrowthEntry(
  id: string,
  fields: Partial<GrowthEntryFormValues>,
  photoChange: PhotoChange
): AppThunk {
  return savePhotoChange({ type: "growthEntry", id }, photoChange, [
    { kind: "update", collection: "growthEntries", id, fields },
  ]);
}

export function deleteGrowthEntry(id: string): AppThunk {
  return (_dispatch, _getState, { saveMutations }) =>
    saveMutations([
      { kind: "delete", collection: "growthEntries", id, reason: "user" },
    ]);
}
