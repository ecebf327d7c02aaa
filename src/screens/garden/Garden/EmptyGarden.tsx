import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SyncNotice } from "@/components/garden/SyncNotice";
import { Button, ScreenContent, StatusView } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { syncWithBackend } from "@/store/sync/syncThunks";

export function EmptyGarden(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (
    <ScreenContent onRefresh={() => dispatch(syncWithBackend())}>
      <SyncNotice />
      <StatusView
        title={t("garden.empty.title")}
        message={t("garden.empty.message")}
      >
        <Button
          icon="add"
          label={t("garden.empty.action")}
          onPress={() => navigation.navigate("SpaceEditor", {})}
        />
      </StatusView>
    </ScreenContent>
  );
}
