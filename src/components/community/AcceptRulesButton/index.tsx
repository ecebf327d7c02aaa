import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { acceptCommunityRules } from "@/store/community/gardenerApi";

export function AcceptRulesButton({
  onAccepted,
}: {
  onAccepted?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await dispatch(acceptCommunityRules());
    onAccepted?.();
  });

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={t("community.rules.accept")}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
