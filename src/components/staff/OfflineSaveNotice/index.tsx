import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice } from "@/components/ui";

/** For a staff form, whose save is never queued. */
export function OfflineSaveNotice(): ReactNode {
  const { t } = useTranslation();
  return <OfflineNotice message={t("editor.offline")} />;
}
