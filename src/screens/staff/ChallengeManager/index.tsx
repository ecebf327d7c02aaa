import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChallengeList } from "@/components/achievements/ChallengeList";
import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import { Button, Screen, ScreenFooter } from "@/components/ui";

import { ChallengeRow } from "./ChallengeRow";

export function ChallengeManagerScreen({
  navigation,
}: MainScreenProps<"ChallengeManager">): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar title={t("achievements.editor.managerTitle")} />
      <ChallengeList
        renderChallenge={(challenge) => <ChallengeRow challenge={challenge} />}
        skeletonHeight={120}
        emptyMessage={t("achievements.editor.emptyMessage")}
      />
      <ScreenFooter>
        <Button
          icon="add"
          label={t("achievements.editor.newTitle")}
          onPress={() => navigation.navigate("ChallengeEditor", {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
