import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";
import { hasErrorCode } from "@/helpers/errors/hasErrorCode";

import { useAsyncAction } from "../ui/useAsyncAction";

interface ToastAction {
  runAction: () => Promise<void>;
  isRunning: boolean;
}

/**
 * For a one-tap control, which has no room for an error: a toast shows it.
 * `forbiddenMessage` explains a denial by the rules, which name no reason.
 */
export function useToastAction(
  action: () => Promise<unknown>,
  forbiddenMessage?: string
): ToastAction {
  const { t } = useTranslation();

  return useAsyncAction(() =>
    action().catch((error: unknown) =>
      showToast({
        icon: "alert-circle",
        message:
          forbiddenMessage && hasErrorCode(error, "forbidden")
            ? forbiddenMessage
            : getErrorMessage(t, error),
      })
    )
  );
}
