import { createSelector } from "@reduxjs/toolkit";

import { computeLongestStreak } from "@gharsa/domain";

import { selectToday } from "../device/deviceSlice";
import { selectDuePlants, selectStreakDays } from "../garden/gardenSelectors";
import { selectCareDays } from "../garden/gardenSlice";

export const selectLongestStreak = createSelector(
  [selectCareDays],
  computeLongestStreak
);

/** What today means for the streak. */
export const selectStreakStatus = createSelector(
  [selectStreakDays, selectCareDays, selectToday, selectDuePlants],
  (streakDays, careDays, today, duePlants) => {
    if (streakDays === 0) return "none";
    if (careDays.some(({ date }) => date === today)) return "counted";
    return duePlants.length > 0 ? "atRisk" : "safe";
  }
);
