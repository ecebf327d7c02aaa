import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChallengeBanner } from "@/components/achievements/ChallengeBanner";
import { NoPostsView } from "@/components/community/NoPostsView";
import { PostFeed } from "@/components/community/PostFeed";
import { TabHeader } from "@/components/navigation/TabHeader";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { IconButton, Screen, SegmentedControl } from "@/components/ui";
import { useWeeklyRankCaption } from "@/hooks/achievements/useWeeklyRankCaption";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { refreshScores } from "@/store/achievements/achievementsApi";
import { refreshChallenges } from "@/store/achievements/challengesApi";
import { selectAccount, selectStaffRole } from "@/store/profile/profileSlice";

import { FollowingFeed } from "./FollowingFeed";
import { styles } from "./styles";

const FEED_TYPES = ["following", "all"] as const;

export function CommunityScreen({
  navigation,
}: TabStackScreenProps<"Community">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const caption = useWeeklyRankCaption();
  const { uid } = useAppSelector(selectAccount);
  const isModerator = useAppSelector(selectStaffRole) === "moderator";
  const [feedType, setFeedType] =
    useState<(typeof FEED_TYPES)[number]>("following");

  function refreshHeader(): void {
    dispatch(refreshScores());
    dispatch(refreshChallenges());
  }

  return (
    <Screen>
      <TabHeader caption={caption} title={t("community.title")}>
        <IconButton
          icon="trophy-outline"
          label={t("achievements.leaderboard.title")}
          onPress={() => navigation.navigate("Leaderboard")}
        />
        <IconButton
          icon="add"
          iconSize={24}
          label={t("community.newPost.title")}
          onPress={() => navigation.navigate("NewPost", {})}
        />
      </TabHeader>
      <View style={styles.toolbar}>
        <View style={styles.fill}>
          <SegmentedControl
            role="tab"
            value={feedType}
            onChange={setFeedType}
            options={FEED_TYPES.map((value) => ({
              value,
              label: t(`community.feed.${value}`),
            }))}
          />
        </View>
        {isModerator && (
          <IconButton
            icon="shield-checkmark-outline"
            label={t("community.moderation.title")}
            onPress={() => navigation.navigate("ModeratorConsole")}
          />
        )}
        <IconButton
          icon="person-outline"
          label={t("community.gardener.ownTitle")}
          onPress={() => navigation.navigate("GardenerProfile", { uid })}
        />
      </View>
      {feedType === "following" ? (
        <FollowingFeed
          onRefresh={refreshHeader}
          onShowAll={() => setFeedType("all")}
        />
      ) : (
        <PostFeed
          source={{ type: "all" }}
          onRefresh={refreshHeader}
          header={<ChallengeBanner />}
          emptyState={
            <NoPostsView canPost message={t("community.feed.emptyMessage")} />
          }
        />
      )}
    </Screen>
  );
}
