import { type ReactNode, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { OfflineSaveNotice } from "@/components/staff/OfflineSaveNotice";
import {
  Notice,
  RadioChips,
  SegmentedControl,
  showToast,
  TextField,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useCurrentProduct } from "@/hooks/shop/useCurrentProduct";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import { getLocalizedField, stockFormSchema } from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { StockPreview } from "./StockPreview";

const UNIT_COUNT_PRESETS = ["10", "20", "50", "100"];

export function StockAdjustmentScreen({
  route: { params },
}: MainScreenProps<"StockAdjustment">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [adjustmentId] = useState(useServices().createUuid);
  const { product } = useCurrentProduct(params.product);
  const name = getLocalizedField(product, "name", useLanguage());
  const form = useForm({
    resolver: zodResolver(stockFormSchema),
    defaultValues: { direction: "add" as const, unitCount: "" },
  });
  const { control } = form;
  const { field: direction } = useController({ control, name: "direction" });
  const unitCount = useWatch({ control, name: "unitCount" });
  const { data: adjustment } = stockFormSchema.safeParse({
    direction: direction.value,
    unitCount,
  });
  const adjustedStock = product.stock + (adjustment?.delta ?? 0);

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
      summary={
        adjustedStock < 0 ? (
          <Notice tone="warning" message={t("errors.stockBelowZero")} />
        ) : (
          <OfflineSaveNotice />
        )
      }
    >
      <StockPreview product={product} adjustedStock={adjustedStock} />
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
      />
      <RadioChips
        options={UNIT_COUNT_PRESETS}
        formatOption={String}
        value={unitCount}
        onChange={(preset) =>
          form.setValue("unitCount", preset, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormScreen>
  );
}
