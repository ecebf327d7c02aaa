import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { type IconName, showToast } from "@/components/ui";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";

interface UndoableOperation<Result> {
  applyChange: () => Promise<Result>;
  revertChange: (result: Result) => Promise<unknown>;
  /** Confirms the change, beside the Undo button. */
  message: string;
  icon?: IconName;
}

type RunUndoable = <Result>(
  operation: UndoableOperation<Result>
) => Promise<void>;

/** Runs a one-tap change. A toast offers Undo, or reports the failure. */
export function useUndoableAction(): RunUndoable {
  const { t } = useTranslation();

  return useCallback(
    async ({ applyChange, revertChange, message, icon }) => {
      function showError(error: unknown): Promise<void> {
        return showToast({
          icon: "alert-circle",
          message: getErrorMessage(t, error),
        });
      }

      try {
        const result = await applyChange();
        await showToast({
          message,
          icon,
          action: {
            label: t("common.undo"),
            onPress: () => revertChange(result).catch(showError),
          },
        });
      } catch (error) {
        await showError(error);
      }
    },
    [t]
  );
}
