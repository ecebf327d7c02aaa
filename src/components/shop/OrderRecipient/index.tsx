import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSection } from "@/components/profile/ListSection";
import { ListRow } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { getLocalizedField, type Order } from "@gharsa/domain";

/** `children` are actions under the details. */
export function OrderRecipient({
  order,
  children,
}: PropsWithChildren<{ order: Order }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <ListSection title={t("shop.order.deliverTo")}>
      <ListRow
        icon="person-outline"
        title={order.name}
        subtitle={isolateLeftToRight(order.phone)}
      />
      <ListRow
        icon="location-outline"
        title={order.address}
        subtitle={getLocalizedField(order, "city", language)}
      />
      {order.notes !== "" && (
        <ListRow
          icon="chatbubble-outline"
          tone="warning"
          title={order.notes}
          subtitle={t("shop.checkout.notes")}
        />
      )}
      {children}
    </ListSection>
  );
}
