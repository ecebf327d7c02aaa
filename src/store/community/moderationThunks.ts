import type { CallableInput } from "@gharsa/domain";

import type { AppThunk } from "../types";

import { createItemRemover } from "./communityApi";
import { moderationApi } from "./moderationApi";

const { invalidateTags, selectCachedArgsForQuery, updateQueryData } =
  moderationApi.util;

export function createReport(report: CallableInput<"createReport">): AppThunk {
  return async (_dispatch, _getState, { services }) => {
    await services.backend.callFunction("createReport", report);
  };
}

export function resolveReports(
  request: CallableInput<"resolveReports">
): AppThunk {
  return async (dispatch, getState, { services }) => {
    await services.backend.callFunction("resolveReports", request);
    const removeCase = createItemRemover(request.caseId);
    const statuses = selectCachedArgsForQuery(getState(), "getModerationCases");
    for (const status of statuses) {
      dispatch(updateQueryData("getModerationCases", status, removeCase));
    }
    dispatch(invalidateTags(["Moderation", "Posts", "Comments"]));
  };
}

export function setSuspension(
  request: CallableInput<"setSuspension">
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.backend.callFunction("setSuspension", request);
    dispatch(invalidateTags(["Moderation"]));
  };
}
