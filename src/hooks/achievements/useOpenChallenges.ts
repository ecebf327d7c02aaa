import type { QueryStatus } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  useGetOpenChallengesQuery,
  useGetOwnChallengeEntriesQuery,
} from "@/store/achievements/challengesApi";
import { selectNow } from "@/store/device/deviceSlice";
import {
  type Challenge,
  type ChallengePhase,
  getChallengePhase,
} from "@gharsa/domain";

interface ChallengesResult {
  query: QueryStatus;
  /** Undefined until they have loaded. */
  challenges: Challenge[] | undefined;
}

/** Follows the clock, so a challenge changes its phase on an open screen. */
export function useOpenChallenges(phase: ChallengePhase): ChallengesResult {
  const now = useAppSelector(selectNow);
  const query = useGetOpenChallengesQuery();
  const challenges = query.data?.filter(
    (challenge) => getChallengePhase(challenge, now) === phase
  );
  if (phase === "upcoming") {
    challenges?.sort((first, second) => first.startsAt - second.startsAt);
  }
  return { query, challenges };
}

/** The active challenges whose points the user can still earn. */
export function useUncompletedChallenges(): ChallengesResult {
  const { query, challenges } = useOpenChallenges("active");
  const { data: entries = [] } = useGetOwnChallengeEntriesQuery();

  return {
    query,
    challenges: challenges?.filter(
      ({ id }) =>
        !entries.some((entry) => entry.challengeId === id && entry.postId)
    ),
  };
}
