import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Skeleton } from "@/components/ui";
import { formatChallengeSummary } from "@/helpers/achievements/formatAchievements";
import { useUncompletedChallenges } from "@/hooks/achievements/useOpenChallenges";
import { useParticipation } from "@/hooks/achievements/useParticipation";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNow } from "@/store/device/deviceSlice";
import { type Challenge, getLocalizedField } from "@gharsa/domain";

import { BannerCard } from "./BannerCard";

const SKELETON_HEIGHT = 76;

function FeaturedChallenge({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const title = getLocalizedField(challenge, "title", useLanguage());
  const { entry, toggleEntry, isSaving } = useParticipation(challenge.id);
  // In a narrow window, the button would wrap the text onto four lines.
  const hasButton = !useIsNarrowWindow();
  const params = { challengeId: challenge.id };
  const action = entry ? "post" : "join";

  return (
    <BannerCard
      cover={challenge.cover}
      title={title}
      subtitle={formatChallengeSummary(t, challenge, now)}
      onPress={() => navigation.navigate("ChallengeDetail", params)}
    >
      {hasButton && (
        <Button
          size="compact"
          label={t(`achievements.challenges.${action}`)}
          accessibleName={t(`achievements.challenges.${action}Named`, {
            title,
          })}
          isLoading={isSaving}
          onPress={() =>
            entry ? navigation.navigate("NewPost", params) : toggleEntry()
          }
        />
      )}
    </BannerCard>
  );
}

/** The uncompleted challenge that ends first, or else a link to them all. */
export function ChallengeBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, challenges } = useUncompletedChallenges();
  // The feed below shows a failure, and its Retry reloads the challenges too.
  if (!challenges) return !query.error && <Skeleton height={SKELETON_HEIGHT} />;

  const [challenge] = challenges;
  if (challenge) return <FeaturedChallenge challenge={challenge} />;

  return (
    <BannerCard
      cover="sunflower"
      title={t("achievements.challenges.title")}
      subtitle={t("achievements.challenges.invitation")}
      onPress={() => navigation.navigate("Challenges")}
    />
  );
}
