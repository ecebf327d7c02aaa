import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField, TextField } from "@/components/ui";
import { CURRENCIES, type Currency } from "@gharsa/domain";

interface AmountFieldsProps {
  label: string;
  hint?: string;
}

/** The `amount` and `currency` fields of the enclosing `FormProvider`. */
export function AmountFields({ label, hint }: AmountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ amount: string; currency: Currency }>();
  const { field: currency } = useController({
    control,
    name: "currency",
    // The currency decides how many decimals are valid.
    rules: { deps: "amount" },
  });

  return (
    <>
      <TextField
        control={control}
        name="amount"
        label={label}
        hint={hint}
        suffix={t(`shop.currencies.${currency.value}.symbol`)}
        inputMode="decimal"
      />
      <ChoiceField
        label={t("shop.console.fields.currency")}
        hint={t("shop.console.currencyHint")}
        options={CURRENCIES.map((value) => ({
          value,
          label: t(`shop.currencies.${value}.name`),
          hint: value,
        }))}
        value={currency.value}
        onChange={currency.onChange}
      />
    </>
  );
}
