import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BlockConfirmation } from "@/components/community/BlockConfirmation";
import { BottomSheet, IconButton } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";

export function BlockButton({ gardener }: { gardener: Gardener }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("community.block.blockName", {
    name: getGardenerName(t, gardener),
  });
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <IconButton
        icon="ban-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet title={label} onClose={closeSheet}>
          <BlockConfirmation gardener={gardener} onClose={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
