import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { ProductPicture } from "@/components/shop/ProductPicture";
import {
  Card,
  ListRow,
  SegmentedControl,
  showToast,
  TextField,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import { useGetProductsByIdQuery } from "@/store/shop/shopApi";
import { getLocalizedField, stockFormSchema } from "@gharsa/domain";

export function StockAdjustmentScreen({
  route: { params },
}: MainScreenProps<"StockAdjustment">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [adjustmentId] = useState(useServices().createUuid);
  const { currentData } = useGetProductsByIdQuery([params.product.id]);
  const product = currentData?.[0] ?? params.product;
  const name = getLocalizedField(product, "name", useLanguage());
  const form = useForm({
    resolver: zodResolver(stockFormSchema),
    defaultValues: { direction: "add" as const, unitCount: "" },
  });
  const { control } = form;
  const { field: direction } = useController({ control, name: "direction" });

  async function saveAdjustment({ delta }: { delta: number }): Promise<void> {
    const request = { adjustmentId, productId: product.id, delta };
    const { stock } = await dispatch(
      callOperatorFunction("adjustStock", request)
    );
    await showToast({
      message: t("shop.console.stock.saved", { name, stock }),
    });
  }

  return (
    <FormScreen
      title={t("shop.console.stock.title")}
      form={form}
      onSave={saveAdjustment}
    >
      <Card isList>
        <ListRow
          leading={
            <ProductPicture product={product} photoUrl={product.photos[0]} />
          }
          title={name}
          subtitle={t("shop.console.stock.current", { stock: product.stock })}
        />
      </Card>
      <SegmentedControl
        options={[
          { value: "add", label: t("shop.console.stock.directions.add") },
          { value: "remove", label: t("shop.console.stock.directions.remove") },
        ]}
        value={direction.value}
        onChange={direction.onChange}
      />
      <TextField
        control={control}
        name="unitCount"
        label={t("shop.console.stock.unitCount")}
        hint={t("shop.console.stock.hint")}
        inputMode="numeric"
        autoFocus
      />
    </FormScreen>
  );
}
