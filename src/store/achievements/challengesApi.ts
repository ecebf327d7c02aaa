import { FINISHED_CHALLENGE_PAGE_SIZE } from "@/helpers/firebase/createAchievementsRemote";
import type { Challenge, ChallengeEntry } from "@gharsa/domain";

import { createPagingOptions, createQueryFunction } from "../api";
import type { AppThunk } from "../types";

import { achievementsApi } from "./achievementsApi";

const challengesApi = achievementsApi.injectEndpoints({
  endpoints: (builder) => ({
    getChallenge: builder.query<Challenge | null, string>({
      queryFn: createQueryFunction((challengeId, { services }) =>
        services.backend.achievementsRemote.fetchChallenge(challengeId)
      ),
      providesTags: ["Challenges"],
    }),
    getOpenChallenges: builder.query<Challenge[], void>({
      queryFn: createQueryFunction(
        (_argument, { services: { backend, clock } }) =>
          backend.achievementsRemote.fetchOpenChallenges(clock.getNow())
      ),
      providesTags: ["Challenges"],
    }),
    getFinishedChallenges: builder.infiniteQuery<
      Challenge[],
      void,
      Challenge | null
    >({
      queryFn: createQueryFunction(
        ({ pageParam }, { services: { backend, clock } }) =>
          backend.achievementsRemote.fetchFinishedChallenges(
            clock.getNow(),
            pageParam
          )
      ),
      infiniteQueryOptions: createPagingOptions(FINISHED_CHALLENGE_PAGE_SIZE),
      providesTags: ["Challenges"],
    }),
    getOwnChallengeEntries: builder.query<ChallengeEntry[], void>({
      queryFn: createQueryFunction((_argument, { account, services }) =>
        services.backend.achievementsRemote.fetchChallengeEntries(account.uid)
      ),
      providesTags: ["Achievements", "ChallengeEntries"],
    }),
    getParticipantCount: builder.query<number, string>({
      queryFn: createQueryFunction((challengeId, { services }) =>
        services.backend.achievementsRemote.countParticipants(challengeId)
      ),
      providesTags: ["Achievements", "ChallengeEntries"],
    }),
  }),
});

export const {
  useGetChallengeQuery,
  useGetFinishedChallengesInfiniteQuery,
  useGetOpenChallengesQuery,
  useGetOwnChallengeEntriesQuery,
  useGetParticipantCountQuery,
} = challengesApi;

export function refreshChallenges(): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      challengesApi.util.invalidateTags(["ChallengeEntries", "Challenges"])
    );
  };
}

/** Joins or leaves. The cached entries change at once, ahead of their refetch. */
export function setParticipation(
  challengeId: string,
  shouldJoin: boolean
): AppThunk {
  return async (dispatch, _getState, { account, services }) => {
    await services.backend.callFunction(
      shouldJoin ? "joinChallenge" : "leaveChallenge",
      { challengeId }
    );
    const newEntry: ChallengeEntry = {
      challengeId,
      userId: account.uid,
      postId: null,
      joinedAt: services.clock.getNow(),
    };
    dispatch(
      challengesApi.util.updateQueryData(
        "getOwnChallengeEntries",
        undefined,
        (entries) =>
          shouldJoin
            ? [...entries, newEntry]
            : entries.filter((entry) => entry.challengeId !== challengeId)
      )
    );
    dispatch(challengesApi.util.invalidateTags(["ChallengeEntries"]));
  };
}

export function saveChallenge(challenge: Challenge): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.backend.callFunction("saveChallenge", challenge);
    dispatch(refreshChallenges());
  };
}

export function deleteChallenge(challengeId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.backend.callFunction("deleteChallenge", { challengeId });
    dispatch(refreshChallenges());
  };
}
