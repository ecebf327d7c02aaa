import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChallengesButton } from "@/components/achievements/ChallengesButton";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import {
  QueryFallback,
  Screen,
  ScreenContent,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { useGetChallengeQuery } from "@/store/achievements/challengesApi";

import { ChallengeBody } from "./ChallengeBody";

export function ChallengeDetailScreen({
  navigation,
  route,
}: TabStackScreenProps<"ChallengeDetail">): ReactNode {
  const { t } = useTranslation();
  const query = useGetChallengeQuery(route.params.challengeId);
  const challenge = query.currentData;

  return (
    <Screen>
      <TopBar title={t("achievements.challenges.detailTitle")}>
        <ChallengesButton
          label={t("achievements.challenges.all")}
          onPress={() => navigation.popTo("Challenges")}
        />
      </TopBar>
      {challenge ? (
        <ChallengeBody challenge={challenge} />
      ) : (
        <ScreenContent>
          {challenge === null ? (
            <StatusView pose="thinking" title={t("errors.challengeNotFound")} />
          ) : (
            <QueryFallback
              query={query}
              skeleton={<SkeletonList heights={[300, 130]} />}
            />
          )}
        </ScreenContent>
      )}
    </Screen>
  );
}
