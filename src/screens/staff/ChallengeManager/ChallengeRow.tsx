import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ChallengeCover,
  COVER_TINTS,
} from "@/components/achievements/ChallengeCover";
import { ChallengeFacts } from "@/components/achievements/ChallengeFacts";
import { ParticipantsTag } from "@/components/achievements/ParticipantsTag";
import { AppPressable, AppText, Card, Icon } from "@/components/ui";
import { formatChallengeDates } from "@/helpers/achievements/formatAchievements";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import { usePalette } from "@/theme";
import {
  type Challenge,
  getChallengeDates,
  getLocalizedField,
} from "@gharsa/domain";

import { styles } from "./styles";

export function ChallengeRow({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const backgroundColor = usePalette()[COVER_TINTS[challenge.cover]];
  const today = useAppSelector(selectToday);
  const dates = getChallengeDates(challenge, useAppSelector(selectTimeZone));

  return (
    <AppPressable
      onPress={() => navigation.navigate("ChallengeEditor", { challenge })}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={[styles.cover, { backgroundColor }]}>
            <ChallengeCover cover={challenge.cover} size={64} />
          </View>
          <View style={styles.texts}>
            <AppText variant="subheading">
              {getLocalizedField(challenge, "title", language)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatChallengeDates(t, dates, today)}
            </AppText>
          </View>
          <Icon name="create-outline" color="primary" />
        </View>
        <ChallengeFacts challenge={challenge}>
          <ParticipantsTag challengeId={challenge.id} />
        </ChallengeFacts>
      </Card>
    </AppPressable>
  );
}
