import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Card, Tag } from "@/components/ui";
import { useParticipation } from "@/hooks/achievements/useParticipation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { usePalette } from "@/theme";
import { type Challenge, getLocalizedField } from "@gharsa/domain";

import { ChallengeCover, COVER_TINTS } from "../ChallengeCover";
import { ChallengeFacts } from "../ChallengeFacts";

import { styles } from "./styles";

interface ChallengeCardProps {
  challenge: Challenge;
  onPress: () => void;
}

export function ChallengeCard({
  challenge,
  onPress,
}: ChallengeCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const backgroundColor = usePalette()[COVER_TINTS[challenge.cover]];
  const { entry } = useParticipation(challenge.id);

  return (
    <AppPressable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={[styles.cover, { backgroundColor }]}>
            <ChallengeCover cover={challenge.cover} size={76} />
          </View>
          <View style={styles.texts}>
            <AppText variant="subheading">
              {getLocalizedField(challenge, "title", language)}
            </AppText>
            <AppText
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={2}
            >
              {getLocalizedField(challenge, "description", language)}
            </AppText>
          </View>
        </View>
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
      </Card>
    </AppPressable>
  );
}
