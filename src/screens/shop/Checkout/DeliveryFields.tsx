import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldCard, TextField } from "@/components/ui";
import {
  type DeliveryCity,
  type DeliveryDetails,
  MAX_ADDRESS_LENGTH,
  MAX_ORDER_NOTES_LENGTH,
  MAX_SHOP_NAME_LENGTH,
} from "@gharsa/domain";

import { CityField } from "./CityField";

interface DeliveryFieldsProps {
  form: UseFormReturn<DeliveryDetails>;
  servedCities: DeliveryCity[];
  homeCityName: string;
}

export function DeliveryFields({
  form: { control, setFocus },
  ...cityProps
}: DeliveryFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FieldCard icon="location-outline" title={t("shop.checkout.destination")}>
        <CityField {...cityProps} control={control} />
        <TextField
          control={control}
          name="address"
          label={t("shop.checkout.address")}
          placeholder={t("shop.checkout.addressPlaceholder")}
          lengthLimit={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
          multiline
        />
      </FieldCard>
      <FieldCard icon="person-outline" title={t("shop.checkout.recipient")}>
        <TextField
          control={control}
          name="name"
          label={t("shop.checkout.name")}
          lengthLimit={MAX_SHOP_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("phone")}
        />
        <TextField
          control={control}
          name="phone"
          label={t("shop.checkout.phone")}
          hint={t("shop.checkout.phoneHint")}
          isLeftToRight
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
        />
        <TextField
          control={control}
          name="notes"
          label={t("shop.checkout.notes")}
          lengthLimit={MAX_ORDER_NOTES_LENGTH}
          isOptional
          multiline
        />
      </FieldCard>
    </>
  );
}
