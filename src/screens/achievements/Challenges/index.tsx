import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChallengeList } from "@/components/achievements/ChallengeList";
import { OpenGardenButton } from "@/components/achievements/OpenGardenButton";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { Screen } from "@/components/ui";

export function ChallengesScreen({
  navigation,
}: TabStackScreenProps<"Challenges">): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar title={t("achievements.challenges.title")} />
      <ChallengeList
        onSelect={({ id }) =>
          navigation.navigate("ChallengeDetail", { challengeId: id })
        }
        emptyMessage={t("achievements.challenges.empty.message")}
        emptyAction={<OpenGardenButton />}
      />
    </Screen>
  );
}
