import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectStaffRole } from "@/store/profile/profileSlice";

const CONSOLES_BY_ROLE = {
  store: {
    routeName: "ShopConsole",
    icon: "storefront-outline",
    titleKey: "shop.console.title",
  },
  moderator: {
    routeName: "ModeratorConsole",
    icon: "shield-checkmark-outline",
    titleKey: "community.moderation.title",
  },
  editor: {
    routeName: "EditorConsole",
    icon: "create-outline",
    titleKey: "editor.title",
  },
} as const;

export function StaffSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffRole = useAppSelector(selectStaffRole);
  if (!staffRole) return null;

  const { routeName, icon, titleKey } = CONSOLES_BY_ROLE[staffRole];
  return (
    <Card isList>
      <ListRow
        icon={icon}
        title={t(titleKey)}
        subtitle={t(`account.consoleHints.${staffRole}`)}
        onPress={() => navigation.navigate(routeName)}
      />
    </Card>
  );
}
