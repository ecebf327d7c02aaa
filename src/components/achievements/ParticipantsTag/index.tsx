import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui";
import { useGetParticipantCountQuery } from "@/store/achievements/challengesApi";

/** Renders nothing until the count has loaded. */
export function ParticipantsTag({
  challengeId,
}: {
  challengeId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { currentData: count } = useGetParticipantCountQuery(challengeId);
  if (count === undefined) return null;

  return (
    <Tag
      icon="people-outline"
      label={t("achievements.challenges.participants", { count })}
    />
  );
}
