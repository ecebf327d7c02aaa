import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  BottomSheet,
  Card,
  Confirmation,
  type IconName,
  ListRow,
  showToast,
  type Tone,
} from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAccount } from "@/store/profile/profileSlice";
import type { ReportTarget } from "@gharsa/domain";

import { BlockConfirmation } from "../BlockConfirmation";
import { ReportForm } from "../ReportForm";

type MenuStep = "options" | "report" | "block" | "delete";

export interface ContentMenuProps {
  target: Exclude<ReportTarget, { type: "assistantAnswer" }>;
  author: Gardener;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Delete for the viewer's own post or comment; Report and Block for another's. */
export function ContentMenu({
  target,
  author,
  onDelete,
  onClose,
}: ContentMenuProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectAccount).uid === author.id;
  const [step, setStep] = useState<MenuStep>("options");
  const name = getGardenerName(t, author);
  const titles: Record<MenuStep, string> = {
    options: name,
    report: t(`community.${target.type}.report`),
    block: t("community.block.blockName", { name }),
    delete: t(`community.${target.type}.delete`),
  };

  async function deleteContent(): Promise<void> {
    await onDelete();
    onClose();
    await showToast({ message: t(`community.${target.type}.deleted`) });
  }

  function renderOption(
    nextStep: MenuStep,
    icon: IconName,
    tone: Tone
  ): ReactNode {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={titles[nextStep]}
        onPress={() => setStep(nextStep)}
      />
    );
  }

  return (
    <BottomSheet
      title={titles[step]}
      onClose={onClose}
      onBack={step === "options" ? onClose : () => setStep("options")}
    >
      {step === "options" && (
        <Card isList>
          {isOwn && renderOption("delete", "trash-outline", "error")}
          {!isOwn && renderOption("report", "flag-outline", "warning")}
          {!isOwn && renderOption("block", "ban-outline", "error")}
        </Card>
      )}
      {step === "report" && <ReportForm target={target} onSent={onClose} />}
      {step === "block" && (
        <BlockConfirmation gardener={author} onClose={onClose} />
      )}
      {step === "delete" && (
        <Confirmation
          message={t(`community.${target.type}.deleteMessage`)}
          confirmLabel={t("common.delete")}
          onConfirm={deleteContent}
          onCancel={onClose}
        />
      )}
    </BottomSheet>
  );
}
