import type { Auth, UserIdentifier, UserRecord } from "firebase-admin/auth";

/** Unlike `auth.getUser`, does not throw for an unknown user. */
export async function findUser(
  auth: Auth,
  identifier: UserIdentifier
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}
