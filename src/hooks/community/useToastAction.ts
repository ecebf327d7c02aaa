import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";

import { useAsyncAction } from "../ui/useAsyncAction";

interface ToastAction {
  runAction: () => Promise<void>;
  isRunning: boolean;
}

/** For a one-tap control, which has no room for an error: a toast shows it. */
export function useToastAction(action: () => Promise<unknown>): ToastAction {
  const { t } = useTranslation();

  return useAsyncAction(() =>
    action().catch((error: unknown) =>
      showToast({ icon: "alert-circle", message: getErrorMessage(t, error) })
    )
  );
}
