import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import type { Mail, Mailer } from "../../functions/src/mail/types";
import type { SentCode } from "../functions/contracts";

export interface FakeMailer extends Mailer {
  /** Without `email`, returns the last code that was sent to any address. */
  getLastCode(email?: string | null): Promise<SentCode | null>;
}

export function extractSignInCode({ subject }: Mail): string {
  const [code] = /\d{6}/.exec(subject) ?? [];
  if (!code) {
    throw new Error(`The subject "${subject}" has no sign-in code.`);
  }
  return code;
}

/** Keeps codes in Firestore: each emulated function is its own process. */
export function createFakeMailer(firestore: Firestore): FakeMailer {
  function getLastCodeRef(email?: string | null): DocumentReference {
    return firestore.doc(`devLastCodes/${encodeURIComponent(email ?? "any")}`);
  }

  return {
    async sendMail(mail) {
      const sentCode = { email: mail.to, code: extractSignInCode(mail) };
      await firestore
        .batch()
        .set(getLastCodeRef(mail.to), sentCode)
        .set(getLastCodeRef(), sentCode)
        .commit();
      console.log(`Sign-in code for ${sentCode.email}: ${sentCode.code}`);
    },

    async getLastCode(email) {
      const lastCode = await getLastCodeRef(email).get();
      return (lastCode.data() as SentCode | undefined) ?? null;
    },
  };
}
