import type { ComponentProps, ReactNode } from "react";

import { Button } from "../Button";
import { StatusView } from "../StatusView";

interface NoResultsViewProps extends Pick<
  ComponentProps<typeof StatusView>,
  "title" | "message" | "pose"
> {
  clearLabel: string;
  onClear: () => void;
}

/** The state of a list whose query or filters match nothing. */
export function NoResultsView({
  pose = "thinking",
  clearLabel,
  onClear,
  ...statusProps
}: NoResultsViewProps): ReactNode {
  return (
    <StatusView {...statusProps} size="compact" pose={pose}>
      <Button
        variant="secondary"
        size="compact"
        label={clearLabel}
        onPress={onClear}
      />
    </StatusView>
  );
}
