import { BackendError } from "@/helpers/errors/BackendError";
import type { Services } from "@/services/types";
import { type CallableInput, SECOND_MS } from "@gharsa/domain";

export interface CodeRequestResult {
  /** False if a rate limit refused it. An earlier code may still be valid. */
  wasSent: boolean;
  /** The instant from which the server accepts another request. */
  resendAt: number;
}

export async function requestSignInCode(
  { backend, clock }: Pick<Services, "backend" | "clock">,
  request: CallableInput<"requestCode">
): Promise<CodeRequestResult> {
  function getInstantAfter(seconds: number): number {
    return clock.getNow() + seconds * SECOND_MS;
  }

  try {
    const { resendAfterSeconds } = await backend.callFunction(
      "requestCode",
      request
    );
    return { wasSent: true, resendAt: getInstantAfter(resendAfterSeconds) };
  } catch (error) {
    if (error instanceof BackendError && error.details.code === "rateLimited") {
      const { retryAfterSeconds } = error.details;
      return { wasSent: false, resendAt: getInstantAfter(retryAfterSeconds) };
    }
    throw error;
  }
}
