import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";

import { TextField } from "@/components/ui";
import type { Language } from "@gharsa/domain";

interface BilingualFieldsProps {
  /** Paths of text fields in the enclosing `FormProvider`. */
  names: Record<Language, string>;
  labels: Record<Language, string>;
  lengthLimit: number;
  isMultiline?: boolean;
}

export function BilingualFields({
  names,
  labels,
  lengthLimit,
  isMultiline = false,
}: BilingualFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<Record<string, string>>();

  return (
    <>
      <TextField
        control={control}
        name={names.en}
        label={labels.en}
        lengthLimit={lengthLimit}
        multiline={isMultiline}
        isLeftToRight
        {...(!isMultiline && {
          enterKeyHint: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => setFocus(names.ar),
        })}
      />
      <TextField
        control={control}
        name={names.ar}
        label={labels.ar}
        lengthLimit={lengthLimit}
        multiline={isMultiline}
        isRightToLeft
        enterKeyHint={isMultiline ? undefined : "done"}
      />
    </>
  );
}
