import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { TextField } from "@/components/ui";
import type { BadgeFormInput, CatalogPlantFormInput } from "@gharsa/domain";

const KEYBOARD_TYPES = {
  integer: "number-pad",
  decimal: "decimal-pad",
  // The number pads of iOS have no minus key.
  signed: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
} as const;

interface NumberFieldProps {
  /** A field of the enclosing `FormProvider`. It also selects the label. */
  name: keyof (BadgeFormInput & CatalogPlantFormInput);
  format?: keyof typeof KEYBOARD_TYPES;
  hint?: string;
  suffix?: string;
  isOptional?: boolean;
}

export function NumberField({
  name,
  format = "integer",
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Record<string, string>>();

  return (
    <TextField
      {...fieldProps}
      control={control}
      name={name}
      label={t(`editor.fields.${name}`)}
      keyboardType={KEYBOARD_TYPES[format]}
    />
  );
}
