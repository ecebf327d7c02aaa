import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice, OfflineNotice } from "@/components/ui";
import { formatDatePhrase, formatTime } from "@/helpers/calendar/formatDate";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import { getLocalDate } from "@gharsa/domain";

import type { Chat } from "./useChat";

/** Says why input is disabled: the daily limit, or no connection. */
export function ComposerNotice({
  chat: { status, remainingCount },
}: {
  chat: Chat;
}): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  if (!status || remainingCount !== 0)
    return <OfflineNotice message={t("assistant.offline")} />;

  const { resetAt } = status.quota;
  const resetText = t("assistant.limitReset", {
    day: formatDatePhrase(t, getLocalDate(resetAt, timeZone), today),
    time: formatTime(t, resetAt, timeZone),
  });
  return (
    <Notice
      tone="warning"
      icon="moon-outline"
      message={`${t("errors.assistantDailyLimit")} ${resetText}`}
    />
  );
}
