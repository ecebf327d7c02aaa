import isEqual from "fast-deep-equal";

import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import type { LocationResult } from "@/services/types";
import type { City, Coordinates } from "@gharsa/domain";

import type { AppThunk } from "../types";

import { selectLocation } from "./profileSlice";
import { updateProfile } from "./profileThunks";

function saveLocation({ lat, lon }: Coordinates, city: City | null): AppThunk {
  return updateProfile({
    location: {
      lat,
      lon,
      cityNameAr: city?.nameAr ?? null,
      cityNameEn: city?.nameEn ?? null,
    },
  });
}

export function saveCity(city: City): AppThunk {
  return saveLocation(city, city);
}

/** Weather needs only the coordinates, so a failed city lookup still saves them. */
export function saveDeviceLocation(): AppThunk<
  Promise<LocationResult["status"]>
> {
  return async (dispatch, getState, { services }) => {
    const initialLocation = selectLocation(getState());
    const result = await services.location.requestLocation();
    if (result.status !== "found") return result.status;

    const response = await services.backend
      .callFunction("findNearestCity", result.coordinates)
      .catch(ignoreBackendError);
    // A city that was chosen while these requests were in flight wins.
    if (isEqual(selectLocation(getState()), initialLocation)) {
      await dispatch(saveLocation(result.coordinates, response?.city ?? null));
    }
    return result.status;
  };
}
