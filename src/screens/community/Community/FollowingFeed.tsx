import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ChallengeBanner } from "@/components/achievements/ChallengeBanner";
import { PostFeed } from "@/components/community/PostFeed";
import { useFollowedIds } from "@/hooks/community/useRelations";

import { EmptyFollowingCard } from "./EmptyFollowingCard";
import { styles } from "./styles";
import { SuggestedGardeners } from "./SuggestedGardeners";

/** With fewer follows, the suggestions stay above a feed that has posts. */
const MIN_FOLLOW_COUNT_WITHOUT_SUGGESTIONS = 3;

interface FollowingFeedProps {
  onShowAll: () => void;
  onRefresh: () => unknown;
}

export function FollowingFeed({
  onShowAll,
  onRefresh,
}: FollowingFeedProps): ReactNode {
  const { data: followedIds } = useFollowedIds();
  // Following a suggested gardener removes no card, so that it can be undone.
  const [initialFollowedIds, setInitialFollowedIds] = useState(followedIds);
  if (followedIds && !initialFollowedIds) setInitialFollowedIds(followedIds);

  const suggestions = initialFollowedIds && (
    <SuggestedGardeners followedIds={initialFollowedIds} />
  );
  const hasFewFollows =
    (initialFollowedIds?.length ?? 0) < MIN_FOLLOW_COUNT_WITHOUT_SUGGESTIONS;

  return (
    <PostFeed
      source={{ type: "following" }}
      onRefresh={onRefresh}
      header={
        <>
          <ChallengeBanner />
          {hasFewFollows && suggestions}
        </>
      }
      emptyState={
        <View style={styles.emptyFeed}>
          {!hasFewFollows && suggestions}
          <EmptyFollowingCard onShowAll={onShowAll} />
        </View>
      }
    />
  );
}
