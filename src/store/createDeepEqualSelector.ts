import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";

/** Like `createSelector`, but keeps the previous result if the new is equal. */
export const createDeepEqualSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
});
