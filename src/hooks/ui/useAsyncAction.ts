import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/helpers/errors/getErrorMessage";

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while another is running is ignored. */
  runAction: (...args: Args) => Promise<void>;
  isRunning: boolean;
  /** The last run's failure, in the user's words. */
  errorMessage: string | undefined;
  clearError: () => void;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown> | void
): AsyncAction<Args> {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State would stop a second tap only after the next render.
  const isRunningRef = useRef(false);

  function clearError(): void {
    setErrorMessage(undefined);
  }

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    clearError();
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(t, error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage, clearError };
}
