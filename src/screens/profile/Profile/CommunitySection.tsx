import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { ListSection } from "@/components/profile/ListSection";
import { ListRow } from "@/components/ui";

export function CommunitySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<"Profile">["navigation"]>();

  return (
    <ListSection title={t("account.sections.community")}>
      <ListRow
        icon="trophy-outline"
        title={t("achievements.title")}
        subtitle={t("account.achievementsHint")}
        onPress={() =>
          navigation.popTo("Tabs", {
            screen: "GardenTab",
            params: { screen: "Achievements", initial: false },
          })
        }
      />
      <ListRow
        icon="ban-outline"
        title={t("community.block.listTitle")}
        onPress={() => navigation.navigate("BlockedUsers")}
      />
    </ListSection>
  );
}
