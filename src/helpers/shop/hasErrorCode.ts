import { BackendError, type BackendErrorDetails } from "../errors/BackendError";

export function hasErrorCode(
  error: unknown,
  code: BackendErrorDetails["code"]
): boolean {
  return error instanceof BackendError && error.details.code === code;
}
