import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChallengeBanner } from "@/components/achievements/ChallengeBanner";
import { PostFeed } from "@/components/community/PostFeed";
import { Button, StatusView } from "@/components/ui";
import { useFollowedIds } from "@/hooks/community/useRelations";

import { SuggestedGardeners } from "./SuggestedGardeners";

/** With fewer follows, the suggestions stay above a feed that has posts. */
const MIN_FOLLOW_COUNT_WITHOUT_SUGGESTIONS = 3;

export function FollowingFeed({
  onShowAll,
}: {
  onShowAll: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: followedIds } = useFollowedIds();
  const suggestions = followedIds && (
    <SuggestedGardeners followedIds={followedIds} />
  );
  const hasFewFollows =
    (followedIds?.length ?? 0) < MIN_FOLLOW_COUNT_WITHOUT_SUGGESTIONS;

  return (
    <PostFeed
      source={{ type: "following" }}
      header={
        <>
          <ChallengeBanner />
          {hasFewFollows && suggestions}
        </>
      }
      emptyState={
        <>
          {!hasFewFollows && suggestions}
          <StatusView
            size="compact"
            pose="happy"
            title={t("community.feed.emptyFollowingTitle")}
            message={t("community.feed.emptyFollowingMessage")}
          >
            <Button
              variant="secondary"
              label={t("community.feed.showAll")}
              onPress={onShowAll}
            />
          </StatusView>
        </>
      }
    />
  );
}
