import {
  type GardenMutation,
  loadLastWateringsBefore,
} from "@/helpers/database";
import { computePlantSchedule } from "@/helpers/garden/gardenPlant";
import {
  type CalendarDate,
  type CareLog,
  type CareLogFormValues,
  findEarliestDueDate,
  getLocalDate,
} from "@gharsa/domain";

import { selectNow, selectTimeZone, selectToday } from "../device/deviceSlice";
import { refreshClock } from "../device/deviceThunks";
import type { AppThunk } from "../types";
import { selectWeatherDays } from "../weather/weatherSelectors";

import { selectActivePlants, selectEarliestDueDate } from "./gardenSelectors";

function buildCreation(record: CareLog): GardenMutation {
  return { kind: "create", collection: "careLogs", record };
}

/** The garden's earliest due date as it stood at `at`, for the streak. */
function loadEarliestDueDateAt(
  at: number,
  localDate: CalendarDate,
  excludedLogId?: string
): AppThunk<Promise<CalendarDate | null>> {
  return async (_dispatch, getState, { database }) => {
    const lastWaterings = await loadLastWateringsBefore(
      database,
      at,
      excludedLogId
    );
    const weatherDays = selectWeatherDays(getState());
    const schedules = selectActivePlants(getState())
      .filter((plant) => plant.addedDate <= localDate)
      .map((plant) =>
        computePlantSchedule(
          { ...plant, lastWatering: lastWaterings.get(plant.id) ?? null },
          weatherDays,
          localDate
        )
      );
    return findEarliestDueDate(schedules);
  };
}

/** Logs a watering of each plant now, and returns the ids of the logs. */
export function waterPlants(plantIds: string[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { saveMutations, services }) => {
    dispatch(refreshClock());
    const state = getState();
    const logs = plantIds.map((userPlantId): CareLog => ({
      id: services.createUuid(),
      userPlantId,
      type: "water",
      at: selectNow(state),
      localDate: selectToday(state),
      earliestDueDate: selectEarliestDueDate(state),
      quantity: null,
      unit: null,
      note: null,
    }));

    await saveMutations(logs.map(buildCreation));
    return logs.map(({ id }) => id);
  };
}

/** An edit passes `replacedLog`, which is deleted in the same transaction. */
export function saveCareLog(
  userPlantId: string,
  values: CareLogFormValues,
  replacedLog?: CareLog
): AppThunk {
  return async (dispatch, getState, { saveMutations, services }) => {
    const localDate =
      replacedLog?.at === values.at
        ? replacedLog.localDate
        : getLocalDate(values.at, selectTimeZone(getState()));
    const earliestDueDate =
      replacedLog?.localDate === localDate
        ? replacedLog.earliestDueDate
        : await dispatch(
            loadEarliestDueDateAt(values.at, localDate, replacedLog?.id)
          );

    const mutations = [
      buildCreation({
        ...values,
        id: services.createUuid(),
        userPlantId,
        localDate,
        earliestDueDate,
      }),
    ];
    if (replacedLog) {
      mutations.push({
        kind: "delete",
        collection: "careLogs",
        id: replacedLog.id,
        reason: "replaced",
      });
    }
    await saveMutations(mutations);
  };
}

export function deleteCareLogs(logIds: string[]): AppThunk {
  return (_dispatch, _getState, { saveMutations }) =>
    saveMutations(
      logIds.map((id) => ({
        kind: "delete",
        collection: "careLogs",
        id,
        reason: "user",
      }))
    );
}
