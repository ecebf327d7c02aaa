import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui";

import { useStyles } from "./styles";

interface TabIconProps {
  name: IconName;
  isFocused: boolean;
}

export function TabIcon({ name, isFocused }: TabIconProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon
        name={name}
        size={21}
        color={isFocused ? "primary" : "textSecondary"}
      />
    </View>
  );
}
