import type { ReactNode } from "react";

import { Chip } from "../Chip";
import { ChipRow } from "../ChipRow";

interface RadioChipsProps<Value> {
  options: readonly Value[];
  formatOption: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips of which at most one is selected. */
export function RadioChips<Value extends string>({
  options,
  formatOption,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={formatOption(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
