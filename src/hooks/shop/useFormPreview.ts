import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  type Currency,
  type DeliveryCityFormInput,
  getLocalizedField,
  parseAmount,
  type ProductFormInput,
} from "@gharsa/domain";

import { useLanguage } from "../ui/useLanguage";

interface FormPreview {
  name: string;
  /** Null while `amount` is empty or invalid. */
  amountMinor: number | null;
  currency: Currency;
}

/** The unsaved name and amount of the enclosing product or city form. */
export function useFormPreview(): FormPreview {
  const { t } = useTranslation();
  const { control } = useFormContext<
    ProductFormInput | DeliveryCityFormInput
  >();
  const [nameAr, nameEn, amount, currency] = useWatch({
    control,
    name: ["nameAr", "nameEn", "amount", "currency"],
  });
  const name = getLocalizedField({ nameAr, nameEn }, "name", useLanguage());
  const parsedAmount = parseAmount(amount, currency);

  return {
    name: name.trim() || t("editor.untitled"),
    amountMinor: typeof parsedAmount === "number" ? parsedAmount : null,
    currency,
  };
}
