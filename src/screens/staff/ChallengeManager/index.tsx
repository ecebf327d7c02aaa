import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChallengeList } from "@/components/achievements/ChallengeList";
import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import { Button, Screen } from "@/components/ui";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { SCREEN_MARGIN } from "@/theme";

export function ChallengeManagerScreen({
  navigation,
}: MainScreenProps<"ChallengeManager">): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <TopBar title={t("achievements.editor.managerTitle")} />
      <ChallengeList
        onSelect={(challenge) =>
          navigation.navigate("ChallengeEditor", { challenge })
        }
        emptyMessage={t("achievements.editor.emptyMessage")}
      />
      <View style={{ padding: SCREEN_MARGIN, marginBottom: bottomInset }}>
        <Button
          icon="add"
          label={t("achievements.editor.newTitle")}
          onPress={() => navigation.navigate("ChallengeEditor", {})}
        />
      </View>
    </Screen>
  );
}
