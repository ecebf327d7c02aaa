import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChallengesButton } from "@/components/achievements/ChallengesButton";
import type { MainScreenProps } from "@/components/navigation/types";
import { ConsoleScreen } from "@/components/staff/ConsoleScreen";

import { CaseList } from "./CaseList";
import { SuspensionList } from "./SuspensionList";

const SECTIONS = ["open", "actioned", "suspended"] as const;

export function ModeratorConsoleScreen({
  navigation,
}: MainScreenProps<"ModeratorConsole">): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("open");

  return (
    <ConsoleScreen
      title={t("community.moderation.title")}
      headerAction={
        <ChallengesButton
          label={t("achievements.challenges.title")}
          onPress={() => navigation.navigate("ChallengeManager")}
        />
      }
      sections={SECTIONS.map((value) => ({
        value,
        label: t(`community.moderation.tabs.${value}`),
      }))}
      section={section}
      onSectionChange={setSection}
      addAction={null}
    >
      {section === "suspended" ? (
        <SuspensionList />
      ) : (
        <CaseList key={section} status={section} />
      )}
    </ConsoleScreen>
  );
}
