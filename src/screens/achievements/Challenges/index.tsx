import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChallengeList } from "@/components/achievements/ChallengeList";
import { OpenGardenButton } from "@/components/achievements/OpenGardenButton";
import { TopBar } from "@/components/navigation/TopBar";
import { Screen } from "@/components/ui";

import { ChallengeCard } from "./ChallengeCard";

export function ChallengesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar title={t("achievements.challenges.title")} />
      <ChallengeList
        renderChallenge={(challenge) => <ChallengeCard challenge={challenge} />}
        skeletonHeight={230}
        emptyMessage={t("achievements.challenges.empty.message")}
        emptyAction={<OpenGardenButton />}
      />
    </Screen>
  );
}
