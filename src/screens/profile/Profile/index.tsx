import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import { ProfileCard } from "@/components/profile/ProfileCard";
import { Screen, ScreenContent } from "@/components/ui";

import { AccountSection } from "./AccountSection";
import { CommunitySection } from "./CommunitySection";
import { DataSection } from "./DataSection";
import { GardenSection } from "./GardenSection";
import { SignOutSection } from "./SignOutSection";
import { StaffSection } from "./StaffSection";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar title={t("garden.profile")} />
      <ScreenContent>
        <ProfileCard />
        <StaffSection />
        <GardenSection />
        <AccountSection />
        <CommunitySection />
        <DataSection />
        <SignOutSection />
      </ScreenContent>
    </Screen>
  );
}
