import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { StatusView } from "../StatusView";

interface LoadErrorViewProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  size?: "large" | "compact";
}

export function LoadErrorView({
  onRetry,
  title,
  message,
  size,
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
    </StatusView>
  );
}
