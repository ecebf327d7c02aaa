import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type QueryStatus } from "@/components/ui";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";

interface QueryErrorNoticeProps {
  query: QueryStatus;
  message?: string;
}

/** A quiet failure, for a part that its screen works without. */
export function QueryErrorNotice({
  query,
  message,
}: QueryErrorNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Notice
      message={message ?? getErrorMessage(t, query.error)}
      action={{ label: t("common.retry"), onPress: query.refetch }}
    />
  );
}
