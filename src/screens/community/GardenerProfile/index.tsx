import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BadgeShelf } from "@/components/achievements/BadgeShelf";
import { NoPostsView } from "@/components/community/NoPostsView";
import { PostFeed } from "@/components/community/PostFeed";
import { UnblockButton } from "@/components/community/UnblockButton";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import {
  AppText,
  IconButton,
  QueryFallback,
  Screen,
  ScreenContent,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import { useBlockedIds } from "@/hooks/community/useRelations";
import { useAppSelector } from "@/hooks/useAppStore";
import { useGetGardenerProfileQuery } from "@/store/community/gardenerApi";
import { selectAccount } from "@/store/profile/profileSlice";

import { BlockButton } from "./BlockButton";
import { ProfileSummary } from "./ProfileSummary";

const SKELETON_HEIGHTS = [240, 110, 420];

export function GardenerProfileScreen({
  navigation,
  route,
}: TabStackScreenProps<"GardenerProfile">): ReactNode {
  const { uid } = route.params;
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectAccount).uid === uid;
  const isBlocked = useBlockedIds().data?.includes(uid);
  const query = useGetGardenerProfileQuery(uid);
  const profile = query.currentData;

  function renderStatus(): ReactNode {
    if (profile === undefined) {
      return (
        <QueryFallback
          query={query}
          skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}
        />
      );
    }
    if (profile === null) {
      return (
        <StatusView
          pose="concerned"
          title={t("community.gardener.unavailableTitle")}
          message={t("community.gardener.unavailableMessage")}
        />
      );
    }
    return (
      <StatusView
        pose="thinking"
        title={t("community.block.blocked", {
          name: getGardenerName(t, profile),
        })}
        message={t("community.block.blockedMessage")}
      >
        <UnblockButton gardener={profile} size="large" />
      </StatusView>
    );
  }

  const isVisible = profile && !isBlocked;
  return (
    <Screen>
      <TopBar
        title={t(
          isOwn ? "community.gardener.ownTitle" : "community.gardener.title"
        )}
      >
        {isVisible && !isOwn && <BlockButton gardener={profile} />}
        {isOwn && (
          <IconButton
            icon="ban-outline"
            label={t("community.block.listTitle")}
            onPress={() => navigation.navigate("BlockedUsers")}
          />
        )}
      </TopBar>
      {isVisible ? (
        <PostFeed
          key={uid}
          source={{ type: "gardener", uid }}
          onRefresh={query.refetch}
          header={
            <>
              <ProfileSummary profile={profile} />
              <BadgeShelf badgeIds={profile.badgeIds} />
              <AppText role="heading" variant="subheading">
                {t("community.gardener.posts")}
              </AppText>
            </>
          }
          emptyState={
            <NoPostsView
              canPost={isOwn}
              message={
                isOwn
                  ? t("community.gardener.noOwnPostsMessage")
                  : t("community.gardener.noPostsMessage", {
                      name: getGardenerName(t, profile),
                    })
              }
            />
          }
        />
      ) : (
        <ScreenContent>{renderStatus()}</ScreenContent>
      )}
    </Screen>
  );
}
