import { loadCatalogPlants, loadDailyTips } from "@/helpers/database";
import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import { pullCatalog } from "@/helpers/sync";

import type { AppThunk } from "../types";

import { setCatalog } from "./catalogSlice";

export function loadCatalog(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const [plants, tips] = await Promise.all([
      loadCatalogPlants(database),
      loadDailyTips(database),
    ]);
    dispatch(setCatalog({ plants, tips }));
  };
}

export function refreshCatalog(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    const hasChanged = await pullCatalog(
      database,
      services.backend.catalogRemote
    ).catch(ignoreBackendError);
    if (hasChanged) await dispatch(loadCatalog());
  };
}
