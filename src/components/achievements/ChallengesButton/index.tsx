import type { ReactNode } from "react";

import { Button, IconButton } from "@/components/ui";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";

interface ChallengesButtonProps {
  label: string;
  onPress: () => void;
}

/** For a `TopBar`. It hides its label where the title needs the width. */
export function ChallengesButton(props: ChallengesButtonProps): ReactNode {
  return useIsNarrowWindow() ? (
    <IconButton {...props} icon="ribbon-outline" />
  ) : (
    <Button
      {...props}
      icon="ribbon-outline"
      variant="secondary"
      size="compact"
    />
  );
}
