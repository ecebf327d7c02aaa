import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import { Screen, ScreenContent, StatusView } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectStaffRole } from "@/store/profile/profileSlice";

const DENIAL_KEYS = {
  editor: "editor.denied",
  moderator: "community.moderation.denied",
  store: "shop.console.denied",
} as const;

interface RoleGateProps extends PropsWithChildren {
  requiredRole: keyof typeof DENIAL_KEYS;
}

export function RoleGate({ requiredRole, children }: RoleGateProps): ReactNode {
  const { t } = useTranslation();
  if (useAppSelector(selectStaffRole) === requiredRole) return children;

  return (
    <Screen>
      <TopBar />
      <ScreenContent>
        <StatusView
          pose="concerned"
          title={t(`${DENIAL_KEYS[requiredRole]}.title`)}
          message={t(`${DENIAL_KEYS[requiredRole]}.message`)}
        />
      </ScreenContent>
    </Screen>
  );
}
