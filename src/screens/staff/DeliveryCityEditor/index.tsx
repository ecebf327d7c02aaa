import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { AmountFields } from "@/components/staff/AmountFields";
import { BilingualNameFields } from "@/components/staff/BilingualNameFields";
import { ContentFormScreen } from "@/components/staff/ContentFormScreen";
import { FieldCard } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import { useGetDeliveryCitiesQuery } from "@/store/shop/shopApi";
import {
  deliveryCityFormSchema,
  deliveryCitySchema,
  getDeliveryCityFormInput,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { CoverageCard } from "./CoverageCard";

export function DeliveryCityEditorScreen({
  route: {
    params: { city: knownCity, currency },
  },
}: MainScreenProps<"DeliveryCityEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  // Refetches the cities, so that a stale list causes no edit conflict.
  const { data: cities } = useGetDeliveryCitiesQuery();
  const city =
    cities?.find(({ id }) => id === knownCity?.id) ?? knownCity ?? null;
  const id = city?.id ?? newId;
  const form = useForm({
    resolver: zodResolver(deliveryCityFormSchema),
    defaultValues: getDeliveryCityFormInput(city, currency),
  });

  return (
    <ContentFormScreen
      title={t(`shop.console.cities.${city ? "editTitle" : "newTitle"}`)}
      form={form}
      content={city}
      contentSchema={deliveryCitySchema}
      getFormInput={(content) => getDeliveryCityFormInput(content, currency)}
      fieldLabels={{
        ...t("shop.console.fields", { returnObjects: true }),
        amount: t("shop.console.cities.fee"),
        active: t("shop.console.cities.active"),
      }}
      onSave={(fields, expected) =>
        dispatch(
          callOperatorFunction("saveDeliveryCity", { ...fields, id, expected })
        )
      }
    >
      <CoverageCard />
      <FieldCard
        icon="location-outline"
        title={t("shop.console.cities.sections.names")}
      >
        <BilingualNameFields />
      </FieldCard>
      <FieldCard
        icon="cash-outline"
        title={t("shop.console.cities.sections.pricing")}
      >
        <AmountFields
          label={t("shop.console.cities.fee")}
          hint={t("shop.console.cities.feeHint")}
        />
      </FieldCard>
    </ContentFormScreen>
  );
}
