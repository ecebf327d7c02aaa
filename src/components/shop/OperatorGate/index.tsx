import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import { Screen, ScreenContent, StatusView } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectStaffRole } from "@/store/profile/profileSlice";

export function OperatorGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  if (useAppSelector(selectStaffRole) === "store") return children;

  return (
    <Screen>
      <TopBar />
      <ScreenContent>
        <StatusView
          pose="concerned"
          title={t("shop.console.denied.title")}
          message={t("shop.console.denied.message")}
        />
      </ScreenContent>
    </Screen>
  );
}
