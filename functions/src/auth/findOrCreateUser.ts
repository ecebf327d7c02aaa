import type { Auth, UserRecord } from "firebase-admin/auth";
import * as logger from "firebase-functions/logger";

import { findUser } from "./findUser";

/** Returns the account of someone who has proved that they own `email`. */
export async function findOrCreateUser(
  auth: Auth,
  email: string
): Promise<UserRecord> {
  const user = await findUser(auth, { email });
  if (user?.emailVerified) {
    return user;
  }
  if (user) {
    // Anyone could have registered this address with a password, and would
    // keep access to the account if the owner were signed in to it.
    await auth.deleteUser(user.uid);
    logger.warn("Deleted an account with an unverified address", {
      uid: user.uid,
    });
  }
  return auth.createUser({ email, emailVerified: true });
}
