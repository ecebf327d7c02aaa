import { MINUTE_MS, SECOND_MS } from "@gharsa/domain";

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface RetryingTask {
  /** Resolves when an attempt that started after this call has ended. */
  requestRun(): Promise<void>;
  /** Cancels later attempts, and waits for the current one. */
  stop(): Promise<void>;
}

/**
 * Runs `runAttempt` one call at a time, and again with exponential backoff
 * while it returns false. `runAttempt` must not reject.
 */
export function createRetryingTask(
  runAttempt: () => Promise<boolean>
): RetryingTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function startRun(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    if (await runAttempt()) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else {
      retryTimer = setTimeout(requestRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun);
    }
    return lastRun;
  }

  return {
    requestRun,
    async stop() {
      isStopped = true;
      await lastRun;
      clearTimeout(retryTimer);
    },
  };
}
