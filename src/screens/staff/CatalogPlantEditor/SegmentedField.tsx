import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field, SegmentedControl } from "@/components/ui";
import type { CatalogPlantFormInput } from "@gharsa/domain";

interface SegmentedFieldProps<Value> {
  name: keyof CatalogPlantFormInput;
  options: readonly Value[];
  formatOption: (option: Value) => string;
}

export function SegmentedField<Value extends string>({
  name,
  options,
  formatOption,
}: SegmentedFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ name });

  return (
    <Field label={t(`editor.fields.${name}`)}>
      <SegmentedControl
        options={options.map((value) => ({
          value,
          label: formatOption(value),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
