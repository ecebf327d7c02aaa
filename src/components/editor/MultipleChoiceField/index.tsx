import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { Chip, ChipGroup, Field } from "@/components/ui";

interface MultipleChoiceFieldProps<Value> {
  /** The path of an array field in the enclosing `FormProvider`. */
  name: string;
  label: string;
  hint?: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
}

/** The selection keeps the order of `options`. */
export function MultipleChoiceField<Value extends string | number>({
  name,
  label,
  hint,
  options,
  formatOption,
}: MultipleChoiceFieldProps<Value>): ReactNode {
  const { field } = useController({ name });
  const selection: Value[] = field.value;

  function toggleOption(toggledOption: Value): void {
    field.onChange(
      options.filter((option) =>
        option === toggledOption
          ? !selection.includes(option)
          : selection.includes(option)
      )
    );
  }

  return (
    <Field label={label} hint={hint}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option}
            label={formatOption(option)}
            isSelected={selection.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
