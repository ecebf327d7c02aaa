import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppText,
  Button,
  Card,
  Icon,
  type IconName,
  ProgressBar,
} from "@/components/ui";
import { useParticipation } from "@/hooks/achievements/useParticipation";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { Challenge } from "@gharsa/domain";

import { useStyles } from "./styles";

/** Halfway from the first step to the second. */
const JOINED_FRACTION = 0.25;

interface StepProps {
  icon: IconName;
  label: string;
  isDone: boolean;
}

function ProgressStep({ icon, label, isDone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={t(
        `achievements.challenges.${isDone ? "stepDone" : "stepPending"}`,
        { step: label }
      )}
      style={styles.step}
    >
      <View style={[styles.stepIcon, isDone && styles.doneStepIcon]}>
        <Icon
          name={isDone ? "checkmark" : icon}
          size={18}
          color={isDone ? "onPrimary" : "textSecondary"}
        />
      </View>
      <AppText
        variant="caption"
        color={isDone ? "text" : "textSecondary"}
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

interface ChallengeProgressProps {
  challenge: Challenge;
  isFinished: boolean;
}

export function ChallengeProgress({
  challenge,
  isFinished,
}: ChallengeProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { entry, toggleEntry, isSaving } = useParticipation(challenge.id);
  const postId = entry?.postId;
  const uncompletedFraction = entry ? JOINED_FRACTION : 0;

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t("achievements.challenges.progress")}
      </AppText>
      <View style={styles.steps}>
        <View style={styles.stepTrack}>
          <ProgressBar fraction={postId ? 1 : uncompletedFraction} />
        </View>
        <ProgressStep
          icon="ribbon-outline"
          label={t("achievements.challenges.steps.join")}
          isDone={Boolean(entry)}
        />
        <ProgressStep
          icon="camera-outline"
          label={t("achievements.challenges.steps.post")}
          isDone={Boolean(postId)}
        />
        <ProgressStep
          icon="star-outline"
          label={t("achievements.points", { count: challenge.points })}
          isDone={Boolean(postId)}
        />
      </View>
      {postId && (
        <Button
          variant="neutral"
          size="compact"
          label={t("achievements.challenges.viewPost")}
          onPress={() => navigation.navigate("PostDetail", { postId })}
        />
      )}
      {postId === null && !isFinished && (
        <Button
          variant="text"
          size="compact"
          label={t("achievements.challenges.leave")}
          isLoading={isSaving}
          onPress={toggleEntry}
        />
      )}
    </Card>
  );
}
