import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import {
  Chip,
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
  /** Shows each option as a tile with this picture, instead of as a chip. */
  renderPicture?: (option: Value) => ReactNode;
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

  function renderOption(option: Value): ReactNode {
    const optionProps = {
      label: formatOption(option),
      isSelected: selection.includes(option),
      onPress: () => toggleOption(option),
    };
    if (!renderPicture) return <Chip key={option} {...optionProps} />;

    return (
      <PictureTile
        key={option}
        {...optionProps}
        role="checkbox"
        isWrapped={options.length > MAX_SINGLE_ROW_TILES}
      >
        {renderPicture(option)}
      </PictureTile>
    );
  }

  return (
    <Field label={label} hint={hint}>
      <ChipGroup>{options.map(renderOption)}</ChipGroup>
    </Field>
  );
}
