import type { ReactNode } from "react";

import {
  AppPressable,
  Card,
  Icon,
  type IconName,
  ListRow,
} from "@/components/ui";

export interface RadioOption<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

interface RadioListProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <Card isList role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <ListRow
              icon={option.icon}
              title={option.label}
              subtitle={option.hint}
              trailing={
                <Icon
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  size={26}
                  color={isSelected ? "primary" : "outline"}
                />
              }
            />
          </AppPressable>
        );
      })}
    </Card>
  );
}
