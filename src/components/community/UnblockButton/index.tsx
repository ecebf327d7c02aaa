import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";
import { useToastAction } from "@/hooks/community/useToastAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { setBlock } from "@/store/community/relationThunks";

interface UnblockButtonProps {
  gardener: Gardener;
  size?: "large" | "compact";
}

export function UnblockButton({
  gardener,
  size = "compact",
}: UnblockButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useToastAction(() =>
    dispatch(setBlock(gardener.id, false))
  );

  return (
    <Button
      size={size}
      variant="secondary"
      label={t("community.block.unblock")}
      accessibleName={t("community.block.unblockName", {
        name: getGardenerName(t, gardener),
      })}
      isLoading={isRunning}
      onPress={runAction}
    />
  );
}
