import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import { IconButton, Screen, SegmentedControl } from "@/components/ui";

import { CaseList } from "./CaseList";
import { useStyles } from "./styles";
import { SuspensionList } from "./SuspensionList";

const TABS = ["open", "actioned", "suspended"] as const;

export function ModeratorConsoleScreen({
  navigation,
}: MainScreenProps<"ModeratorConsole">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tab, setTab] = useState<(typeof TABS)[number]>("open");

  return (
    <Screen>
      <TopBar title={t("community.moderation.title")}>
        <IconButton
          icon="trophy-outline"
          label={t("community.moderation.challenges")}
          onPress={() => navigation.navigate("ChallengeManager")}
        />
      </TopBar>
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({
            value,
            label: t(`community.moderation.tabs.${value}`),
          }))}
        />
      </View>
      {tab === "suspended" ? (
        <SuspensionList />
      ) : (
        <CaseList key={tab} status={tab} />
      )}
    </Screen>
  );
}
