import type { SpaceFormValues } from "@gharsa/domain";

import type { AppThunk } from "../types";

export function createSpace(values: SpaceFormValues): AppThunk {
  return (_dispatch, _getState, { saveMutations, services }) => {
    const record = {
      ...values,
      id: services.createUuid(),
      addedAt: services.clock.getNow(),
    };
    return saveMutations([{ kind: "create", collection: "spaces", record }]);
  };
}

export function editSpace(
  id: string,
  fields: Partial<SpaceFormValues>
): AppThunk {
  return (_dispatch, _getState, { saveMutations }) =>
    saveMutations([{ kind: "update", collection: "spaces", id, fields }]);
}

export function deleteSpace(id: string): AppThunk {
  return (_dispatch, _getState, { saveMutations }) =>
    saveMutations([
      { kind: "delete", collection: "spaces", id, reason: "user" },
    ]);
}
