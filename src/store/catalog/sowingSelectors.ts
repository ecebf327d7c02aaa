import { createSelector } from "@reduxjs/toolkit";

import { getDateParts, type SowingContext } from "@gharsa/domain";

import { selectToday } from "../device/deviceSlice";
import {
  selectClimate,
  selectIsSouthernHemisphere,
} from "../profile/profileSlice";

export const selectSowingContext = createSelector(
  [selectClimate, selectToday, selectIsSouthernHemisphere],
  (climate, today, isSouthernHemisphere): SowingContext => ({
    climate,
    month: getDateParts(today).month,
    isSouthernHemisphere,
  })
);
