import {
  type Auth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from "firebase/auth";

import { STAFF_ROLES } from "@gharsa/domain";

import { sendRequest } from "./sendRequest";
import type { AuthClient } from "./types";

export function createAuthClient(auth: Auth): AuthClient {
  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { uid: user.uid, email: user.email ?? "" })
      ),
    async signIn(customToken) {
      await sendRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => sendRequest(() => signOut(auth)),
    refreshRole: () =>
      sendRequest(async () => {
        await auth.authStateReady();
        const token = await auth.currentUser?.getIdTokenResult(true);
        return STAFF_ROLES.find((role) => role === token?.claims.role) ?? null;
      }),
  };
}
