import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Screen, StatusView } from "@/components/ui";
import { usePalette } from "@/theme";

export function ProfileRestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Screen>
      <StatusView pose="thinking" title={t("auth.onboarding.loading")}>
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={palette.primary}
        />
      </StatusView>
    </Screen>
  );
}
