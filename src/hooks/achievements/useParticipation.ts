import { useToastAction } from "@/hooks/community/useToastAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import {
  setParticipation,
  useGetOwnChallengeEntriesQuery,
} from "@/store/achievements/challengesApi";
import type { ChallengeEntry } from "@gharsa/domain";

/** Every row of a list mounts this hook, and they share one request. */
const ENTRIES_MAX_AGE_SECONDS = 30;

interface Participation {
  /** Undefined if the user has not joined. */
  entry: ChallengeEntry | undefined;
  /** Joins or leaves. A failure shows a toast. */
  toggleEntry: () => Promise<void>;
  isSaving: boolean;
}

export function useParticipation(challengeId: string): Participation {
  const dispatch = useAppDispatch();
  const { data: entries } = useGetOwnChallengeEntriesQuery(undefined, {
    refetchOnMountOrArgChange: ENTRIES_MAX_AGE_SECONDS,
  });
  const entry = entries?.find(
    (candidate) => candidate.challengeId === challengeId
  );
  const { runAction, isRunning } = useToastAction(() =>
    dispatch(setParticipation(challengeId, !entry))
  );

  return { entry, toggleEntry: runAction, isSaving: isRunning };
}
