import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, IllustrationDisc, ListRow, SwitchRow } from "@/components/ui";
import { formatDeliveryFee } from "@/helpers/shop/formatShop";
import { useFormPreview } from "@/hooks/shop/useFormPreview";
import type { DeliveryCityFormInput } from "@gharsa/domain";

/** Previews the city as it is typed, over the switch that pauses its deliveries. */
export function CoverageCard(): ReactNode {
  const { t } = useTranslation();
  const { name, amountMinor, currency } = useFormPreview();
  const { field: active } = useController<DeliveryCityFormInput, "active">({
    name: "active",
  });

  return (
    <Card isList>
      <ListRow
        leading={<IllustrationDisc artwork="location" size={72} />}
        title={name}
        subtitle={
          amountMinor === null
            ? undefined
            : t("shop.checkout.cityFee", {
                fee: formatDeliveryFee(t, amountMinor, currency),
              })
        }
      />
      <SwitchRow
        icon={active.value ? "bicycle" : "pause"}
        title={t("shop.console.cities.active")}
        subtitle={t(
          `shop.console.cities.${active.value ? "activeHint" : "inactiveHint"}`
        )}
        value={active.value}
        onChange={active.onChange}
      />
    </Card>
  );
}
