import { setTimeout as waitForTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
/** A trigger can wait for a cold start and for another test file's events. */
const TIMEOUT_MS = 60_000;

/** Repeats `runAssertion` until it passes, or throws its last error. */
export async function waitForAssertion(
  runAssertion: () => void | Promise<void>
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await runAssertion();
    } catch {
      await waitForTimeout(POLL_INTERVAL_MS);
    }
  }
  await runAssertion();
}
