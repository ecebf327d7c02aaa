import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, BottomSheet, Button, Notice } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { exportGarden } from "@/store/account/accountThunks";
import { selectHasRestored } from "@/store/sync/syncSlice";

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasRestored = useAppSelector(selectHasRestored);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(exportGarden()).then(onClose)
  );

  return (
    <BottomSheet title={t("account.export.title")} onClose={onClose}>
      <AppText color="textSecondary">{t("account.export.message")}</AppText>
      {!hasRestored && (
        <Notice tone="warning" message={t("account.export.incomplete")} />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        icon="share-outline"
        label={t("account.export.action")}
        isLoading={isRunning}
        onPress={runAction}
      />
    </BottomSheet>
  );
}
