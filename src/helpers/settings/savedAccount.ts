import * as z from "@gharsa/libraries/zod";

import type { Account } from "../firebase/types";

import { readSetting, writeSetting } from "./storage";

const ACCOUNT_KEY = "account";

const savedAccountSchema = z
  .object({ uid: z.string(), email: z.string() })
  .nullable()
  .default(null);

export function readSavedAccount(): Promise<Account | null> {
  return readSetting(ACCOUNT_KEY, savedAccountSchema);
}

export function writeSavedAccount(account: Account | null): Promise<void> {
  return writeSetting(ACCOUNT_KEY, account);
}
