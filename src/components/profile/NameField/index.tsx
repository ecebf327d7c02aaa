import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui";
import {
  type DisplayNameFormValues,
  MAX_DISPLAY_NAME_LENGTH,
} from "@gharsa/domain";

interface NameFieldProps {
  control: Control<DisplayNameFormValues>;
  hint?: string;
  onSubmitEditing?: () => void;
}

export function NameField(fieldProps: NameFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      name="displayName"
      label={t("profile.name.label")}
      lengthLimit={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      autoFocus
      {...fieldProps}
    />
  );
}
