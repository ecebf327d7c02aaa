import { type ReactNode, useState } from "react";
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

import { ChallengeCard } from "./ChallengeCard";

interface ChallengeListProps {
  onSelect: (challenge: Challenge) => void;
  emptyMessage: string;
  emptyAction?: ReactNode;
}

/** Active, upcoming and finished challenges, for gardeners and moderators. */
export function ChallengeList({
  onSelect,
  emptyMessage,
  emptyAction,
}: ChallengeListProps): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<ChallengePhase>("active");
  const isFinished = phase === "finished";
  const open = useOpenChallenges(phase);
  const finishedQuery = useGetFinishedChallengesInfiniteQuery(undefined, {
    skip: !isFinished,
  });

  return (
    <QueryList
      query={isFinished ? finishedQuery : open.query}
      items={isFinished ? finishedQuery.data?.pages.flat() : open.challenges}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ChallengeCard challenge={item} onPress={() => onSelect(item)} />
      )}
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
      skeleton={<SkeletonList heights={[136, 136, 136]} />}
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
