import { Component, type PropsWithChildren, type ReactNode } from "react";

import { LoadErrorView, Screen, ScreenContent } from "@/components/ui";
import { i18n } from "@/i18n";

interface CrashBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering with a way to mount it again. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  CrashBoundaryState
> {
  override state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ScreenContent>
          <LoadErrorView
            title={i18n.t("errors.crashTitle")}
            message={i18n.t("errors.crashMessage")}
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScreenContent>
      </Screen>
    );
  }
}
