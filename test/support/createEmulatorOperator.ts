import { deleteApp } from "firebase-admin/app";

import { connectAdmin } from "../../dev/seed/connectAdmin";

import { createEmulatorAccount } from "./createEmulatorAccount";

/** The rules read the role from the token, and callables from the user record. */
export async function createEmulatorOperator() {
  const claims = { role: "store" };
  const account = await createEmulatorAccount({ claims });
  const { auth } = connectAdmin();
  await auth.setCustomUserClaims(account.uid, claims);
  await deleteApp(auth.app);
  return account;
}
