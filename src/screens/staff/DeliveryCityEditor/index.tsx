import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { AmountFields } from "@/components/staff/AmountFields";
import { BilingualNameFields } from "@/components/staff/BilingualNameFields";
import { OfflineSaveNotice } from "@/components/staff/OfflineSaveNotice";
import { Card, SwitchRow } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import { useGetDeliveryCitiesQuery } from "@/store/shop/shopApi";
import { deliveryCityFormSchema, formatAmount } from "@gharsa/domain";

const NEW_CITY_VALUES = { nameAr: "", nameEn: "", amount: "", active: true };

export function DeliveryCityEditorScreen({
  route: { params },
}: MainScreenProps<"DeliveryCityEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  // A save writes every field, so a stale copy would undo a newer fee.
  const { data: cities } = useGetDeliveryCitiesQuery();
  const city = cities?.find(({ id }) => id === params.city?.id) ?? params.city;
  const form = useForm({
    resolver: zodResolver(deliveryCityFormSchema),
    values: city
      ? { ...city, amount: formatAmount(city.feeMinor, city.currency) }
      : { ...NEW_CITY_VALUES, id: newId, currency: params.currency },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control } = form;
  const { field: active } = useController({ control, name: "active" });

  return (
    <FormScreen
      title={t(`shop.console.cities.${city ? "editTitle" : "newTitle"}`)}
      form={form}
      onSave={(values) =>
        dispatch(callOperatorFunction("saveDeliveryCity", values))
      }
      summary={<OfflineSaveNotice />}
    >
      <FormProvider {...form}>
        <BilingualNameFields />
        <AmountFields
          label={t("shop.console.cities.fee")}
          hint={t("shop.console.cities.feeHint")}
        />
      </FormProvider>
      <Card isList>
        <SwitchRow
          icon="bicycle"
          title={t("shop.console.cities.active")}
          subtitle={t("shop.console.cities.activeHint")}
          value={active.value}
          onChange={active.onChange}
        />
      </Card>
    </FormScreen>
  );
}
