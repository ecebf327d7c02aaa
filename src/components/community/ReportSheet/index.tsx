import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui";
import type { ReportTarget } from "@gharsa/domain";

import { ReportForm } from "../ReportForm";

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

/** Open while it is mounted. */
export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t(`community.${target.type}.report`)} onClose={onClose}>
      <ReportForm target={target} onSent={onClose} />
    </BottomSheet>
  );
}
