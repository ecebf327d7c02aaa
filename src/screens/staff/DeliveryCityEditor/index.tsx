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
import { deliveryCityFormSchema, formatAmount } from "@gharsa/domain";

const NEW_CITY_VALUES = { nameAr: "", nameEn: "", amount: "", active: true };

export function DeliveryCityEditorScreen({
  route: {
    params: { city, currency },
  },
}: MainScreenProps<"DeliveryCityEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  const form = useForm({
    resolver: zodResolver(deliveryCityFormSchema),
    defaultValues: city
      ? { ...city, amount: formatAmount(city.feeMinor, city.currency) }
      : { ...NEW_CITY_VALUES, id: newId, currency },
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
