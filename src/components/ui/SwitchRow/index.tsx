import type { ReactNode } from "react";
import { Switch } from "react-native";

import { usePalette } from "@/theme";

import type { IconName } from "../Icon";
import { ListRow } from "../ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const palette = usePalette();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-checked={value}
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.outline, true: palette.primary }}
          thumbColor={palette.onHero}
        />
      }
    />
  );
}
