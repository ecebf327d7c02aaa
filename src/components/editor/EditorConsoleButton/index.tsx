import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectStaffRole } from "@/store/profile/profileSlice";

/** Renders nothing without the editor role. */
export function EditorConsoleButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useAppSelector(selectStaffRole) === "editor";

  return (
    isEditor && (
      <IconButton
        icon="create-outline"
        variant="tonal"
        label={t("editor.title")}
        onPress={() => navigation.navigate("EditorConsole")}
      />
    )
  );
}
