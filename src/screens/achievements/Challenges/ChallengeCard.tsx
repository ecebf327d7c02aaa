import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChallengeFacts } from "@/components/achievements/ChallengeFacts";
import { ChallengePoster } from "@/components/achievements/ChallengePoster";
import { AppPressable, AppText, Tag } from "@/components/ui";
import { useParticipation } from "@/hooks/achievements/useParticipation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone } from "@/store/device/deviceSlice";
import {
  type Challenge,
  getChallengeDates,
  getLocalizedField,
} from "@gharsa/domain";

export function ChallengeCard({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  const { entry } = useParticipation(challenge.id);

  return (
    <AppPressable
      onPress={() =>
        navigation.navigate("ChallengeDetail", { challengeId: challenge.id })
      }
    >
      <ChallengePoster
        cover={challenge.cover}
        title={getLocalizedField(challenge, "title", language)}
        dates={getChallengeDates(challenge, timeZone)}
      >
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {getLocalizedField(challenge, "description", language)}
        </AppText>
        <ChallengeFacts challenge={challenge}>
          {entry && (
            <Tag
              tone="primary"
              icon={entry.postId ? "ribbon" : "checkmark"}
              label={t(
                `achievements.challenges.${entry.postId ? "completed" : "joined"}`
              )}
            />
          )}
        </ChallengeFacts>
      </ChallengePoster>
    </AppPressable>
  );
}
