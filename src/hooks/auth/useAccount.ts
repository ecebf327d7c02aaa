import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Account } from "@/helpers/firebase/types";
import {
  readSavedAccount,
  writeSavedAccount,
} from "@/helpers/settings/savedAccount";
import { eraseDeletedAccounts } from "@/store/session/eraseLocalData";
import { lifecycleMutex } from "@/store/session/lifecycleMutex";

/**
 * The signed-in account, null when signed out, or undefined while unknown.
 * Offline, Auth can take a minute to answer, so the saved account is used first.
 */
export function useAccount(): Account | null | undefined {
  const services = useServices();
  const { backend, push } = services;
  const [savedAccount, setSavedAccount] = useState<Account | null>();
  const [confirmedAccount, setConfirmedAccount] = useState<Account | null>();

  useEffect(() => {
    void readSavedAccount().then(setSavedAccount);
    return backend.auth.subscribe((account) => {
      setConfirmedAccount(account);
      void writeSavedAccount(account);
    });
  }, [backend]);

  useEffect(() => {
    // A session that is still opening would schedule its reminders again.
    if (confirmedAccount === null)
      void lifecycleMutex.runExclusive(() => push.cancel());
  }, [confirmedAccount, push]);

  useEffect(() => {
    // Auth signs a deleted user out without giving the reason.
    if (confirmedAccount !== undefined) void eraseDeletedAccounts(services);
  }, [confirmedAccount, services]);

  return confirmedAccount === undefined ? savedAccount : confirmedAccount;
}
