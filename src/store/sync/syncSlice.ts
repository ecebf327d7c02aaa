import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { OutboxCounts } from "@/helpers/database/types";
import { INITIAL_SYNC_STATUS, type SyncStatus } from "@/helpers/sync";

interface SyncSliceState {
  /** False until Auth confirms the saved account, which can take a minute. */
  isAuthenticated: boolean;
  status: SyncStatus;
  outboxCounts: OutboxCounts;
}

const initialState: SyncSliceState = {
  isAuthenticated: false,
  status: INITIAL_SYNC_STATUS,
  outboxCounts: { pendingCount: 0, rejectedCount: 0 },
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    setIsAuthenticated(state, { payload }: PayloadAction<boolean>) {
      state.isAuthenticated = payload;
    },
    setSyncStatus(state, { payload }: PayloadAction<SyncStatus>) {
      // A new worker reports false until it has read the database.
      state.status = {
        ...payload,
        hasRestored: payload.hasRestored || state.status.hasRestored,
      };
    },
    setOutboxCounts(state, { payload }: PayloadAction<OutboxCounts>) {
      state.outboxCounts = payload;
    },
  },
  selectors: {
    selectIsAuthenticated: (state) => state.isAuthenticated,
    selectSyncStatus: (state) => state.status,
    selectHasRestored: (state) => state.status.hasRestored,
    selectPendingCount: (state) => state.outboxCounts.pendingCount,
    selectRejectedCount: (state) => state.outboxCounts.rejectedCount,
  },
});

export const { setIsAuthenticated, setSyncStatus, setOutboxCounts } =
  syncSlice.actions;

export const {
  selectIsAuthenticated,
  selectSyncStatus,
  selectHasRestored,
  selectPendingCount,
  selectRejectedCount,
} = syncSlice.selectors;
