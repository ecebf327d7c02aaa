import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import {
  ChipGroup,
  Field,
  MAX_SINGLE_ROW_TILES,
  PictureTile,
} from "@/components/ui";

interface MultipleChoiceFieldProps<Value> {
  /** The path of an array field in the enclosing `FormProvider`. */
  name: string;
  label: string;
  hint?: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  renderPicture: (option: Value, isSelected: boolean) => ReactNode;
}

/** The selection keeps the order of `options`. */
export function MultipleChoiceField<Value extends string | number>({
  name,
  label,
  hint,
  options,
  formatOption,
  renderPicture,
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
        {options.map((option) => {
          const isSelected = selection.includes(option);
          return (
            <PictureTile
              key={option}
              role="checkbox"
              label={formatOption(option)}
              isSelected={isSelected}
              isWrapped={options.length > MAX_SINGLE_ROW_TILES}
              onPress={() => toggleOption(option)}
            >
              {renderPicture(option, isSelected)}
            </PictureTile>
          );
        })}
      </ChipGroup>
    </Field>
  );
}
