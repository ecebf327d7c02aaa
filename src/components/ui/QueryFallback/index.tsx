import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/helpers/errors/getErrorMessage";

import { LoadErrorView } from "../LoadErrorView";

/** The part of an RTK Query hook's result that describes its request. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  /** In the shape of the content. */
  skeleton: ReactNode;
  size?: "large" | "compact";
}

/** What a query shows until it has data: its skeleton, or its error and Retry. */
export function QueryFallback({
  query,
  skeleton,
  size,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.isFetching || !query.error) return skeleton;

  return (
    <LoadErrorView
      size={size}
      message={getErrorMessage(t, query.error)}
      onRetry={query.refetch}
    />
  );
}
