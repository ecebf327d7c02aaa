import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui";
import { formatElapsedTime } from "@/helpers/community/formatElapsedTime";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNow, selectTimeZone } from "@/store/device/deviceSlice";

export function ElapsedTime({ instant }: { instant: number }): ReactNode {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);

  return (
    <AppText variant="caption" color="textSecondary">
      {formatElapsedTime(t, instant, { now, timeZone })}
    </AppText>
  );
}
