import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import type { CallableInput, CallableResponses } from "@gharsa/domain";

import { refreshStaffRole } from "../profile/profileThunks";
import type { AppThunk } from "../types";

import { shopApi } from "./shopApi";

const INVALIDATED_TAGS = {
  updateOrderStatus: ["Order", "Product"],
  saveProduct: ["Product"],
  adjustStock: ["Product"],
  saveDeliveryCity: ["DeliveryCity"],
} as const;

export function callOperatorFunction<
  Name extends keyof typeof INVALIDATED_TAGS,
>(
  name: Name,
  request: CallableInput<Name>
): AppThunk<Promise<CallableResponses[Name]>> {
  return async (dispatch, _getState, { services }) => {
    try {
      return await services.backend.callFunction(name, request);
    } catch (error) {
      // A new token drops the revoked claim, which closes the console.
      if (hasErrorCode(error, "forbidden")) await dispatch(refreshStaffRole());
      throw error;
    } finally {
      // A request that timed out may have been applied as well.
      dispatch(shopApi.util.invalidateTags([...INVALIDATED_TAGS[name]]));
    }
  };
}
