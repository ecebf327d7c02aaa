import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  type IconName,
  Notice,
  RadioList,
  showToast,
} from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { createReport } from "@/store/community/moderationThunks";
import type { ReportReason, ReportTarget } from "@gharsa/domain";

const REPORT_REASON_ICONS: Record<ReportReason, IconName> = {
  spam: "megaphone-outline",
  harassment: "sad-outline",
  inappropriate: "eye-off-outline",
  harmfulAdvice: "warning-outline",
  incorrect: "close-circle-outline",
  other: "help-circle-outline",
};

const SHARED_REASONS = ["inappropriate", "harmfulAdvice", "other"] as const;
const USER_CONTENT_REASONS = ["spam", "harassment", ...SHARED_REASONS] as const;
const ANSWER_REASONS = ["incorrect", ...SHARED_REASONS] as const;

interface ReportFormProps {
  target: ReportTarget;
  onSent: () => void;
}

/** The body of a `BottomSheet` that asks for a reason and sends the report. */
export function ReportForm({ target, onSent }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const isAnswer = target.type === "assistantAnswer";
  const question = t(
    isAnswer ? "community.report.answerQuestion" : "community.report.question"
  );

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async (reason: ReportReason) => {
      await dispatch(createReport({ target, reason }));
      onSent();
      await showToast({ icon: "flag", message: t("community.report.sent") });
    }
  );

  return (
    <>
      <AppText variant="bodySmall" color="textSecondary">
        {question}
      </AppText>
      <RadioList
        label={question}
        value={selectedReason}
        onChange={setSelectedReason}
        options={(isAnswer ? ANSWER_REASONS : USER_CONTENT_REASONS).map(
          (reason) => ({
            value: reason,
            icon: REPORT_REASON_ICONS[reason],
            label: t(`community.report.reasons.${reason}`),
          })
        )}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={t("community.report.submit")}
        isDisabled={!selectedReason}
        isLoading={isRunning}
        onPress={() => selectedReason && runAction(selectedReason)}
      />
    </>
  );
}
