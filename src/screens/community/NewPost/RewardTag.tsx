import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Tag } from "@/components/ui";
import { useUncompletedChallenges } from "@/hooks/achievements/useOpenChallenges";
import { POINTS_PER_POST, type PostDraft } from "@gharsa/domain";

/** The points that sharing the draft will earn. */
export function RewardTag({
  control,
}: {
  control: Control<PostDraft>;
}): ReactNode {
  const { t } = useTranslation();
  const challengeId = useWatch({ control, name: "challengeId" });
  const { challenges } = useUncompletedChallenges();
  const challenge = challenges?.find(({ id }) => id === challengeId);
  const points = t("achievements.points", {
    count: POINTS_PER_POST + (challenge?.points ?? 0),
  });

  return (
    <View accessible aria-label={t("community.newPost.reward", { points })}>
      <Tag tone="warning" size="large" icon="star" label={points} />
    </View>
  );
}
