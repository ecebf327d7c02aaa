import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProductPicture } from "@/components/shop/ProductPicture";
import { Card, ListRow, SwitchRow } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useFormPreview } from "@/hooks/shop/useFormPreview";
import type { ProductFormInput } from "@gharsa/domain";

import { useStyles } from "./styles";

/** Previews the product as it is typed, over the switch that puts it on sale. */
export function SaleCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useFormContext<ProductFormInput>();
  const { name, amountMinor, currency } = useFormPreview();
  const [category, catalogPlantId, photos] = useWatch({
    control,
    name: ["category", "catalogPlantId", "photos"],
  });
  const { field: active } = useController({ control, name: "active" });

  return (
    <Card isList>
      <ListRow
        leading={
          <ProductPicture
            product={{ category, catalogPlantId }}
            photoUrl={photos[0]}
            style={styles.previewPicture}
          />
        }
        title={name}
        subtitle={
          amountMinor ? formatMoney(t, amountMinor, currency) : undefined
        }
      />
      <SwitchRow
        icon={active.value ? "storefront-outline" : "eye-off-outline"}
        title={t("shop.console.product.active")}
        subtitle={t(
          `shop.console.product.${active.value ? "activeHint" : "inactiveHint"}`
        )}
        value={active.value}
        onChange={active.onChange}
      />
    </Card>
  );
}
