import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Card, ListRow } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type CartChange, getLocalizedField } from "@gharsa/domain";

import { ProductPicture } from "../ProductPicture";

import { useStyles } from "./styles";

function formatChange(t: TFunction, change: CartChange): string {
  const { priceMinor, currency, stock } = change.product;
  return change.kind === "priceChanged"
    ? t("shop.cart.changes.priceChanged", {
        price: formatMoney(t, priceMinor, currency),
        previousPrice: formatMoney(t, change.previousPriceMinor, currency),
      })
    : t(`shop.cart.changes.${change.kind}`, { stock });
}

export function CartChanges({ changes }: { changes: CartChange[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const title = t("shop.cart.changes.title");
  useAnnouncement(title);

  return (
    <Card isList style={styles.card}>
      <AppText
        role="heading"
        variant="subheading"
        color="warning"
        style={styles.title}
      >
        {title}
      </AppText>
      {changes.map((change) => (
        <ListRow
          key={`${change.product.id}/${change.kind}`}
          leading={
            <ProductPicture
              product={change.product}
              photoUrl={change.product.photos[0]}
            />
          }
          title={getLocalizedField(change.product, "name", language)}
          subtitle={formatChange(t, change)}
        />
      ))}
    </Card>
  );
}
