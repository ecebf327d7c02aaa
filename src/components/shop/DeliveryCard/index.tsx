import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "@/components/ui";
import { formatDeliveryFee } from "@/helpers/shop/formatShop";
import { useDeliveryCities } from "@/hooks/shop/useDeliveryCities";
import type { Currency } from "@gharsa/domain";

/** The payment method, and the fee if the buyer's city takes `currency`. */
export function DeliveryCard({ currency }: { currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const { homeCity, homeCityName } = useDeliveryCities();

  return (
    <Card isList>
      <ListRow
        icon="cash-outline"
        title={t("shop.cashOnDelivery")}
        subtitle={
          homeCity?.active && homeCity.currency === currency
            ? t("shop.product.deliveryTo", {
                city: homeCityName,
                fee: formatDeliveryFee(t, homeCity.feeMinor, currency),
              })
            : t("shop.checkout.paymentHint")
        }
      />
    </Card>
  );
}
