import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, Tag } from "@/components/ui";
import { formatChallengeTiming } from "@/helpers/achievements/formatAchievements";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNow } from "@/store/device/deviceSlice";
import type { Challenge } from "@gharsa/domain";

interface ChallengeFactsProps extends PropsWithChildren {
  challenge: Challenge;
}

/** The points and the time left. `children` are further tags. */
export function ChallengeFacts({
  challenge,
  children,
}: ChallengeFactsProps): ReactNode {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);

  return (
    <ChipGroup>
      <Tag
        tone="warning"
        icon="star"
        label={t("achievements.points", { count: challenge.points })}
      />
      <Tag
        icon="time-outline"
        label={formatChallengeTiming(t, challenge, now)}
      />
      {children}
    </ChipGroup>
  );
}
