import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GardenSkeleton } from "@/components/garden/GardenSkeleton";
import { RestoreCard } from "@/components/garden/RestoreCard";
import { Button, LoadErrorView, ScreenContent } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { selectSyncStatus } from "@/store/sync/syncSlice";
import { syncWithBackend } from "@/store/sync/syncThunks";

export function RestoringGarden(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    (state) =>
      !selectIsOnline(state) || selectSyncStatus(state).phase === "failed"
  );

  return (
    <ScreenContent>
      {hasFailed ? (
        <LoadErrorView
          title={t("garden.restore.failedTitle")}
          message={t("garden.restore.failedMessage")}
          onRetry={() => dispatch(syncWithBackend())}
        >
          <Button
            variant="text"
            size="compact"
            icon="add"
            label={t("space.add")}
            onPress={() => navigation.navigate("SpaceEditor", {})}
          />
        </LoadErrorView>
      ) : (
        <>
          <RestoreCard />
          <GardenSkeleton />
        </>
      )}
    </ScreenContent>
  );
}
