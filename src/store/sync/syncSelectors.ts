import { selectIsOnline } from "../device/deviceSlice";
import type { RootState } from "../types";

import { selectIsAuthenticated } from "./syncSlice";

export function selectCanReachBackend(state: RootState): boolean {
  return selectIsOnline(state) && selectIsAuthenticated(state);
}
