import { createSlice } from "@reduxjs/toolkit";

export const achievementsSlice = createSlice({
  name: "achievements",
  initialState: { postChangeCount: 0 },
  reducers: {
    /** The user published or deleted a post, which the server will now score. */
    recordPostChange(state) {
      state.postChangeCount += 1;
    },
  },
  selectors: { selectPostChangeCount: (state) => state.postChangeCount },
});

export const { recordPostChange } = achievementsSlice.actions;

export const { selectPostChangeCount } = achievementsSlice.selectors;
