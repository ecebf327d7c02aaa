import type { ReactNode } from "react";

import { AppPressable } from "../AppPressable";
import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";
import { ListRow } from "../ListRow";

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
