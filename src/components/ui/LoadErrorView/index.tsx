import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { StatusView } from "../StatusView";

interface LoadErrorViewProps extends PropsWithChildren {
  onRetry: () => void;
  title?: string;
  message?: string;
  size?: "large" | "compact";
}

/** `children` are further actions, under Retry. */
export function LoadErrorView({
  onRetry,
  title,
  message,
  size,
  children,
}: LoadErrorViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StatusView
      pose="concerned"
      size={size}
      title={title ?? t("errors.loadTitle")}
      message={message ?? t("errors.loadMessage")}
    >
      <Button
        icon="refresh"
        size={size}
        label={t("common.retry")}
        onPress={onRetry}
      />
      {children}
    </StatusView>
  );
}
