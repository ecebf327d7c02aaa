import { combineSlices } from "@reduxjs/toolkit";

import { achievementsSlice } from "./achievements/achievementsSlice";
import { api } from "./api";
import { catalogSlice } from "./catalog/catalogSlice";
import { deviceSlice } from "./device/deviceSlice";
import { gardenSlice } from "./garden/gardenSlice";
import { profileSlice } from "./profile/profileSlice";
import { cartSlice } from "./shop/cartSlice";
import { syncSlice } from "./sync/syncSlice";
import { weatherSlice } from "./weather/weatherSlice";

export const rootReducer = combineSlices(
  achievementsSlice,
  api,
  cartSlice,
  catalogSlice,
  deviceSlice,
  gardenSlice,
  profileSlice,
  syncSlice,
  weatherSlice
);
