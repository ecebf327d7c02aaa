import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField, Notice } from "@/components/ui";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { formatDeliveryFee } from "@/helpers/shop/formatShop";
import { useLanguage } from "@/hooks/ui/useLanguage";
import {
  type DeliveryCity,
  type DeliveryDetails,
  getLocalizedField,
} from "@gharsa/domain";

interface CityFieldProps {
  control: Control<DeliveryDetails>;
  servedCities: DeliveryCity[];
  homeCityName: string;
}

export function CityField({
  control,
  servedCities,
  homeCityName,
}: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: "cityId" });
  const options = servedCities.map((city) => ({
    value: city.id,
    label: getLocalizedField(city, "name", language),
    hint: t("shop.checkout.cityFee", {
      fee: formatDeliveryFee(t, city.feeMinor, city.currency),
    }),
  }));

  function getWarning(): string | undefined {
    if (options.length === 0) return t("shop.checkout.noServedCities");
    const isServed = options.some(({ value }) => value === field.value);
    if (isServed || !homeCityName) return undefined;
    return t("shop.checkout.cityNotServed", {
      city: homeCityName,
      cities: options.map(({ label }) => label).join(t("common.listSeparator")),
    });
  }
  const warning = getWarning();

  return (
    <>
      {warning && <Notice tone="warning" icon="location" message={warning} />}
      <ChoiceField
        label={t("shop.checkout.city")}
        placeholder={t("shop.checkout.chooseCity")}
        options={options}
        value={field.value}
        onChange={field.onChange}
        errorMessage={getFieldErrorMessage(t, fieldState.error)}
      />
    </>
  );
}
