import { createHash } from "node:crypto";

/** An id for a `key` that holds personal data, or characters that ids forbid. */
export function hashDocumentId(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}
