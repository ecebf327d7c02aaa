import type { Services } from "@/services/types";
import {
  getLocalDate,
  type PlantFormValues,
  type UserPlant,
} from "@gharsa/domain";

import type { AppThunk } from "../types";

export type PlantFields = Partial<Omit<UserPlant, "id">>;

export function buildUserPlant(
  { clock, createUuid }: Services,
  catalogPlantId: string,
  values: PlantFormValues
): UserPlant {
  const addedAt = clock.getNow();
  return {
    ...values,
    id: createUuid(),
    catalogPlantId,
    addedAt,
    addedDate: getLocalDate(addedAt, clock.getTimeZone()),
    archived: false,
    postponement: null,
  };
}

export function createUserPlant(
  catalogPlantId: string,
  values: PlantFormValues
): AppThunk {
  return (_dispatch, _getState, { saveMutations, services }) => {
    const record = buildUserPlant(services, catalogPlantId, values);
    return saveMutations([{ kind: "create", collection: "plants", record }]);
  };
}

export function editUserPlant(id: string, fields: PlantFields): AppThunk {
  return (_dispatch, _getState, { saveMutations }) =>
    saveMutations([{ kind: "update", collection: "plants", id, fields }]);
}

export function deleteUserPlant(id: string): AppThunk {
  return (_dispatch, _getState, { saveMutations }) =>
    saveMutations([
      { kind: "delete", collection: "plants", id, reason: "user" },
    ]);
}
