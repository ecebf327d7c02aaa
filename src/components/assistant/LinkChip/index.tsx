import type { ReactNode } from "react";

import { AppPressable, AppText, Icon, type IconName } from "@/components/ui";

import { useStyles } from "./styles";

interface LinkChipProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Unlike a `Chip`, it runs an action, and a long label wraps. */
export function LinkChip({ icon, label, onPress }: LinkChipProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <Icon name={icon} size={16} color="primary" />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}
