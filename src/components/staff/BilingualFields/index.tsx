import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";

import { TextField } from "@/components/ui";
import type { Language } from "@gharsa/domain";

interface BilingualFieldsProps {
  /** Paths of text fields in the enclosing `FormProvider`. */
  names: Record<Language, string>;
  labels: Record<Language, string>;
  hint?: string;
  lengthLimit?: number;
  autoCorrect?: boolean;
  isOptional?: boolean;
  isMultiline?: boolean;
}

export function BilingualFields({
  names,
  labels,
  isMultiline = false,
  ...fieldProps
}: BilingualFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<Record<string, string>>();

  return (
    <>
      <TextField
        {...fieldProps}
        control={control}
        name={names.en}
        label={labels.en}
        multiline={isMultiline}
        isLeftToRight
        {...(!isMultiline && {
          enterKeyHint: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => setFocus(names.ar),
        })}
      />
      <TextField
        {...fieldProps}
        control={control}
        name={names.ar}
        label={labels.ar}
        multiline={isMultiline}
        isRightToLeft
        enterKeyHint={isMultiline ? undefined : "done"}
      />
    </>
  );
}
