import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ChallengeCover,
  COVER_TINTS,
} from "@/components/achievements/ChallengeCover";
import { ChallengeFacts } from "@/components/achievements/ChallengeFacts";
import { AppText, Card, Tag } from "@/components/ui";
import { formatDate } from "@/helpers/calendar/formatDate";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { useGetParticipantCountQuery } from "@/store/achievements/challengesApi";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import { usePalette } from "@/theme";
import {
  type Challenge,
  getChallengeDates,
  getLocalizedField,
} from "@gharsa/domain";

import { useStyles } from "./styles";

export function ChallengeOverview({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const backgroundColor = usePalette()[COVER_TINTS[challenge.cover]];
  const today = useAppSelector(selectToday);
  const dates = getChallengeDates(challenge, useAppSelector(selectTimeZone));
  const { currentData: participantCount } = useGetParticipantCountQuery(
    challenge.id
  );

  return (
    <Card>
      <View style={[styles.hero, { backgroundColor }]}>
        <View style={styles.heroTexts}>
          <AppText role="heading" variant="heading">
            {getLocalizedField(challenge, "title", language)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t("achievements.challenges.dates", {
              first: formatDate(t, dates.firstDate, today),
              last: formatDate(t, dates.lastDate, today),
            })}
          </AppText>
        </View>
        <ChallengeCover cover={challenge.cover} size={112} />
      </View>
      <AppText>{getLocalizedField(challenge, "description", language)}</AppText>
      <ChallengeFacts challenge={challenge}>
        {participantCount !== undefined && (
          <Tag
            icon="people-outline"
            label={t("achievements.challenges.participants", {
              count: participantCount,
            })}
          />
        )}
      </ChallengeFacts>
    </Card>
  );
}
