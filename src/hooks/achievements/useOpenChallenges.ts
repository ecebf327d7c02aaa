import type { QueryStatus } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useGetOpenChallengesQuery } from "@/store/achievements/challengesApi";
import { selectNow } from "@/store/device/deviceSlice";
import {
  type Challenge,
  type ChallengePhase,
  getChallengePhase,
} from "@gharsa/domain";

/** Follows the clock, so a challenge changes its phase on an open screen. */
export function useOpenChallenges(phase: ChallengePhase): {
  query: QueryStatus;
  /** Undefined until they have loaded. */
  challenges: Challenge[] | undefined;
} {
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
