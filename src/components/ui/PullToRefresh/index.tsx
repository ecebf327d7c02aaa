import type { ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { usePalette } from "@/theme";

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  "refreshing" | "onRefresh"
> {
  onRefresh: () => Promise<unknown>;
}

/** For a list's `refreshControl`. It spins until `onRefresh` settles. */
export function PullToRefresh({
  onRefresh,
  ...injectedProps
}: PullToRefreshProps): ReactNode {
  const palette = usePalette();
  const { runAction, isRunning } = useAsyncAction(onRefresh);

  return (
    <RefreshControl
      // On Android the list passes itself as this component's children.
      {...injectedProps}
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
