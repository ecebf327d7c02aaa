import type { Auth } from "firebase-admin/auth";

import type { StaffRole } from "@gharsa/domain";

import { findUser } from "../../functions/src/auth/findUser";

/** Grants `role`, or revokes the current one if it is null. Keeps other claims. */
export async function writeRoleClaim(
  auth: Auth,
  email: string,
  role: StaffRole | null
): Promise<void> {
  const user = await findUser(auth, { email });
  if (!user) {
    throw new Error(`No account has the address ${email}. Sign in once first.`);
  }
  // Anyone can register an unverified account under another person's address.
  if (role && !user.emailVerified) {
    throw new Error(`The address ${email} is not verified.`);
  }
  const { role: _previousRole, ...otherClaims } = user.customClaims ?? {};
  await auth.setCustomUserClaims(
    user.uid,
    role ? { ...otherClaims, role } : otherClaims
  );
}
