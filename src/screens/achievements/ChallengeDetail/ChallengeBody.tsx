import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeading } from "@/components/catalog/SectionHeading";
import { PostFeed } from "@/components/community/PostFeed";
import { Button, ScreenFooter, StatusView } from "@/components/ui";
import { useParticipation } from "@/hooks/achievements/useParticipation";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { refreshChallenges } from "@/store/achievements/challengesApi";
import { selectNow } from "@/store/device/deviceSlice";
import { type Challenge, getChallengePhase } from "@gharsa/domain";

import { ChallengeOverview } from "./ChallengeOverview";
import { ChallengeProgress } from "./ChallengeProgress";

export function ChallengeBody({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const challengeId = challenge.id;
  const phase = useAppSelector((state) =>
    getChallengePhase(challenge, selectNow(state))
  );
  const { entry, toggleEntry, isSaving } = useParticipation(challengeId);

  return (
    <>
      <PostFeed
        source={{ type: "challenge", challengeId }}
        onRefresh={() => dispatch(refreshChallenges())}
        header={
          <>
            <ChallengeOverview challenge={challenge} />
            {(entry || phase !== "finished") && (
              <ChallengeProgress
                challenge={challenge}
                isFinished={phase === "finished"}
              />
            )}
            <SectionHeading title={t("achievements.challenges.entries")} />
          </>
        }
        emptyState={
          <StatusView
            size="compact"
            artwork="camera"
            title={t("achievements.challenges.noEntriesTitle")}
            message={t(`achievements.challenges.noEntries.${phase}`)}
          />
        }
      />
      {!entry && phase !== "finished" && (
        <ScreenFooter>
          <Button
            label={t("achievements.challenges.joinAction")}
            isLoading={isSaving}
            onPress={toggleEntry}
          />
        </ScreenFooter>
      )}
      {entry && phase === "active" && (
        <ScreenFooter>
          <Button
            icon="camera-outline"
            variant={entry.postId ? "secondary" : "primary"}
            label={t(
              `achievements.challenges.${entry.postId ? "postAgain" : "postAction"}`
            )}
            onPress={() => navigation.navigate("NewPost", { challengeId })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
