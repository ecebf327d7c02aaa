import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  QueryList,
  SegmentedControl,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { useOpenChallenges } from "@/hooks/achievements/useOpenChallenges";
import { useGetFinishedChallengesInfiniteQuery } from "@/store/achievements/challengesApi";
import {
  type Challenge,
  CHALLENGE_PHASES,
  type ChallengePhase,
} from "@gharsa/domain";

interface ChallengeListProps {
  renderChallenge: (challenge: Challenge) => ReactElement;
  /** The height of one item. */
  skeletonHeight: number;
  emptyMessage: string;
  emptyAction?: ReactNode;
}

/** Active, upcoming and finished challenges, for gardeners and moderators. */
export function ChallengeList({
  renderChallenge,
  skeletonHeight,
  emptyMessage,
  emptyAction,
}: ChallengeListProps): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<ChallengePhase>("active");
  const isFinished = phase === "finished";
  const openChallenges = useOpenChallenges(phase);
  const finishedQuery = useGetFinishedChallengesInfiniteQuery(undefined, {
    skip: !isFinished,
  });

  return (
    <QueryList
      query={isFinished ? finishedQuery : openChallenges.query}
      items={
        isFinished
          ? finishedQuery.data?.pages.flat()
          : openChallenges.challenges
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderChallenge(item)}
      header={
        <SegmentedControl
          role="tab"
          options={CHALLENGE_PHASES.map((value) => ({
            value,
            label: t(`achievements.challenges.phases.${value}`),
          }))}
          value={phase}
          onChange={setPhase}
        />
      }
      skeleton={<SkeletonList heights={[skeletonHeight, skeletonHeight]} />}
      emptyState={
        <StatusView
          pose="thinking"
          title={t(`achievements.challenges.empty.${phase}`)}
          message={emptyMessage}
        >
          {emptyAction}
        </StatusView>
      }
    />
  );
}
