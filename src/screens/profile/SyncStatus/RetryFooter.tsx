import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice, OfflineNotice } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { retryOutbox } from "@/store/profile/outboxThunks";
import { selectSyncStatus } from "@/store/sync/syncSlice";

export function RetryFooter(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { phase } = useAppSelector(selectSyncStatus);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(retryOutbox())
  );

  return (
    <>
      <OfflineNotice message={t("garden.notices.offline")} />
      {isOnline && phase === "failed" && (
        <Notice tone="warning" message={t("profile.sync.failed")} />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        icon="refresh"
        label={t("common.retry")}
        isLoading={isRunning}
        isDisabled={!isOnline}
        onPress={runAction}
      />
    </>
  );
}
