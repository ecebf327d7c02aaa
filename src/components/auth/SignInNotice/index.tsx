import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";

interface SignInNoticeProps {
  errorMessage: string | undefined;
}

/** Says that the phone is offline, or else why the last request failed. */
export function SignInNotice({ errorMessage }: SignInNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => network.subscribe(setIsOnline), [network]);

  if (!isOnline)
    return <Notice icon="cloud-offline-outline" message={t("auth.offline")} />;
  return errorMessage && <Notice tone="error" message={errorMessage} />;
}
