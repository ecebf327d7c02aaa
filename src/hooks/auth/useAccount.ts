import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Account } from "@/helpers/firebase/types";
import {
  readSavedAccount,
  writeSavedAccount,
} from "@/helpers/settings/savedAccount";

/**
 * The signed-in account, null when signed out, or undefined while unknown.
 * Offline, Auth can take a minute to answer, so the saved account is used first.
 */
export function useAccount(): Account | null | undefined {
  const { backend, push } = useServices();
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
    if (confirmedAccount === null) void push.cancel();
  }, [confirmedAccount, push]);

  return confirmedAccount === undefined ? savedAccount : confirmedAccount;
}
