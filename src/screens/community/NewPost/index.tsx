import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AcceptRulesButton } from "@/components/community/AcceptRulesButton";
import { CommunityRules } from "@/components/community/CommunityRules";
import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import {
  QueryFallback,
  Screen,
  ScreenContent,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { useGetMembershipQuery } from "@/store/community/gardenerApi";

import { PostForm } from "./PostForm";

const SKELETON_HEIGHTS = [150, 130, 70];

export function NewPostScreen({
  route,
}: MainScreenProps<"NewPost">): ReactNode {
  const { t } = useTranslation();
  const query = useGetMembershipQuery();
  const membership = query.data;

  if (membership?.hasAcceptedRules && !membership.isSuspended) {
    return <PostForm initialChallengeId={route.params.challengeId ?? null} />;
  }

  function renderContent(): ReactNode {
    if (!membership) {
      return (
        <ScreenContent>
          <QueryFallback
            query={query}
            skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}
          />
        </ScreenContent>
      );
    }
    if (membership.isSuspended) {
      return (
        <ScreenContent>
          <StatusView
            size="compact"
            pose="concerned"
            title={t("community.newPost.suspendedTitle")}
            message={t("errors.postingSuspended")}
          />
          <CommunityRules />
        </ScreenContent>
      );
    }
    return (
      <ScreenContent footer={<AcceptRulesButton />}>
        <StatusView
          size="compact"
          pose="happy"
          title={t("community.rules.title")}
          message={t("community.rules.introduction")}
        />
        <CommunityRules />
      </ScreenContent>
    );
  }

  return (
    <Screen isModal>
      <TopBar title={t("community.newPost.title")} dismissType="close" />
      {renderContent()}
    </Screen>
  );
}
