import {
  fetchLeaderboard,
  fetchStanding,
  type Leaderboard,
  type Standing,
} from "@/helpers/achievements/fetchLeaderboard";
import type { LeaderboardPeriod } from "@/helpers/firebase/createAchievementsRemote";
import { type CalendarDate, getWeekStart } from "@gharsa/domain";

import { createQueryFunction } from "../api";
import { selectNow } from "../device/deviceSlice";
import type { RootState } from "../types";

import { achievementsApi } from "./achievementsApi";

export function selectWeekStart(state: RootState): CalendarDate {
  return getWeekStart(selectNow(state));
}

export const { useGetLeaderboardQuery, useGetStandingQuery } =
  achievementsApi.injectEndpoints({
    endpoints: (builder) => ({
      getLeaderboard: builder.query<Leaderboard, LeaderboardPeriod>({
        queryFn: createQueryFunction((period, { account, services }) =>
          fetchLeaderboard(
            services.backend.achievementsRemote,
            period,
            account.uid
          )
        ),
        providesTags: ["Achievements"],
      }),
      getStanding: builder.query<Standing, LeaderboardPeriod>({
        queryFn: createQueryFunction((period, { account, services }) =>
          fetchStanding(
            services.backend.achievementsRemote,
            period,
            account.uid
          )
        ),
        providesTags: ["Achievements"],
      }),
    }),
  });
