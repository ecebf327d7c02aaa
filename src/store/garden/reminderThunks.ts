import {
  formatReminder,
  MAX_NAMED_PLANTS,
} from "@/helpers/garden/formatReminder";
import { getPlantName } from "@/helpers/garden/gardenPlant";
import { getLanguage, i18n } from "@/i18n";
import { planReminders } from "@gharsa/domain";

import { createDeepEqualSelector } from "../createDeepEqualSelector";
import {
  selectNotificationPermission,
  selectTimeZone,
} from "../device/deviceSlice";
import { selectSettings } from "../profile/profileSlice";
import type { AppThunk, RootState } from "../types";

import {
  selectActivePlants,
  selectGardenPlant,
  selectPlantRecurrences,
} from "./gardenSelectors";

export function selectAreRemindersActive(state: RootState): boolean {
  return (
    selectNotificationPermission(state) === "granted" &&
    selectSettings(state).areRemindersEnabled
  );
}

/** Changes only when the scheduled notifications would. */
export const selectReminderInputs = createDeepEqualSelector(
  [selectAreRemindersActive, selectActivePlants, selectTimeZone],
  (areRemindersActive, plants, timeZone) =>
    areRemindersActive
      ? {
          timeZone,
          plants: plants.map(({ id, nickname, schedule }) => [
            id,
            nickname,
            schedule.dueDate,
            schedule.intervalDays,
          ]),
        }
      : null
);

/** Replaces the scheduled notifications with those of the current garden. */
export function rebuildReminders(): AppThunk {
  return (_dispatch, getState, { services: { clock, push } }) => {
    const state = getState();
    if (!selectAreRemindersActive(state)) return push.cancel();

    const timeZone = selectTimeZone(state);
    const mornings = planReminders({
      plants: selectPlantRecurrences(state),
      now: clock.getNow(),
      timeZone,
    });
    const dueList = mornings.map(({ date, plantIds }) => {
      const plantNames = plantIds
        .slice(0, MAX_NAMED_PLANTS)
        .flatMap((id) => selectGardenPlant(state, id) ?? [])
        .map((plant) => getPlantName(plant, getLanguage()));
      return { date, ...formatReminder(i18n.t, plantNames, plantIds.length) };
    });

    return push.schedule(
      { timeZone, channelName: i18n.t("watering.reminder.channelName") },
      dueList
    );
  };
}
