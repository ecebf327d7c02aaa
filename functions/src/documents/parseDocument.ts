import type { DocumentSnapshot } from "firebase-admin/firestore";
import type { z } from "zod";

/** Parses the fields together with the id. Null if the document does not exist. */
export function parseDocument<Entity>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Entity>
): Entity | null {
  return snapshot.exists
    ? schema.parse({ ...snapshot.data(), id: snapshot.id })
    : null;
}
