import type { Firestore, Transaction } from "firebase-admin/firestore";

import {
  type Challenge,
  type ChallengeEntry,
  challengeSchema,
  getChallengeEntryPath,
  getChallengePath,
  getChallengePhase,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { parseDocument } from "../documents/parseDocument";

import type { Ledger } from "./ledger";

export async function readChallenge(
  firestore: Firestore,
  transaction: Transaction,
  challengeId: string
): Promise<Challenge | null> {
  const challenge = await transaction.get(
    firestore.doc(getChallengePath(challengeId))
  );
  return parseDocument(challenge, challengeSchema);
}

export async function joinChallenge(
  { firestore, transaction, uid, now }: Ledger,
  challengeId: string
): Promise<void> {
  const [challenge, storedEntry] = await Promise.all([
    readChallenge(firestore, transaction, challengeId),
    transaction.get(firestore.doc(getChallengeEntryPath(challengeId, uid))),
  ]);
  if (!challenge) {
    throw createCallableError(
      { code: "challengeNotFound" },
      `No challenge has the id ${challengeId}.`
    );
  }
  if (storedEntry.exists) return;
  if (getChallengePhase(challenge, now) === "finished") {
    throw createCallableError(
      { code: "challengeFinished" },
      `Challenge ${challengeId} has endsAt ${challenge.endsAt}.`
    );
  }
  transaction.set(storedEntry.ref, {
    challengeId,
    userId: uid,
    postId: null,
    joinedAt: now,
  } satisfies ChallengeEntry);
}

export async function leaveChallenge(
  { firestore, transaction, uid }: Ledger,
  challengeId: string
): Promise<void> {
  const entry = await transaction.get(
    firestore.doc(getChallengeEntryPath(challengeId, uid))
  );
  if (entry.get("postId")) {
    throw createCallableError(
      { code: "challengeCompleted" },
      `The caller's entry in challenge ${challengeId} has a post.`
    );
  }
  transaction.delete(entry.ref);
}
