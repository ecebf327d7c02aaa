import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation, showToast } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";
import { useAppDispatch } from "@/hooks/useAppStore";
import { setBlock } from "@/store/community/relationThunks";

interface BlockConfirmationProps {
  gardener: Gardener;
  onClose: () => void;
}

export function BlockConfirmation({
  gardener,
  onClose,
}: BlockConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function blockGardener(): Promise<void> {
    await dispatch(setBlock(gardener.id, true));
    onClose();
    await showToast({
      icon: "ban",
      message: t("community.block.blocked", {
        name: getGardenerName(t, gardener),
      }),
    });
  }

  return (
    <Confirmation
      message={t("community.block.message")}
      confirmLabel={t("community.block.action")}
      onConfirm={blockGardener}
      onCancel={onClose}
    />
  );
}
