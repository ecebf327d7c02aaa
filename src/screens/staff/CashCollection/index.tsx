import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { CashCard } from "@/components/shop/CashCard";
import { OrderReceipt } from "@/components/shop/OrderReceipt";
import { OfflineSaveNotice } from "@/components/staff/OfflineSaveNotice";
import { Notice, TextField } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useAppDispatch } from "@/hooks/useAppStore";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import { cashFormSchema, formatAmount, parseAmount } from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

export function CashCollectionScreen({
  navigation,
  route: {
    params: { order },
  },
}: MainScreenProps<"CashCollection">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [savedOrder, setSavedOrder] = useState(order);
  const { currency, totalMinor } = order;
  const form = useForm({
    resolver: zodResolver(cashFormSchema),
    defaultValues: { currency, amount: formatAmount(totalMinor, currency) },
  });
  const amount = useWatch({ control: form.control, name: "amount" });
  const amountMinor = parseAmount(amount, currency);
  const differenceMinor =
    typeof amountMinor === "number" ? amountMinor - totalMinor : 0;

  async function recordDelivery({
    cashCollectedMinor,
  }: {
    cashCollectedMinor: number;
  }): Promise<void> {
    const deliveredOrder = await dispatch(
      callOperatorFunction("updateOrderStatus", {
        orderId: order.id,
        expectedStatus: order.status,
        status: "delivered",
        cashCollectedMinor,
      })
    );
    setSavedOrder(deliveredOrder);
  }

  return (
    <FormScreen
      title={t("shop.console.cash.title")}
      form={form}
      submitLabel={t("shop.console.cash.submit")}
      onSave={recordDelivery}
      onSaved={() => navigation.popTo("StaffOrder", { order: savedOrder })}
      summary={
        <>
          <OfflineSaveNotice />
          {differenceMinor !== 0 && (
            <Notice
              tone="warning"
              message={t(
                `shop.console.cash.${differenceMinor < 0 ? "short" : "over"}`,
                { amount: formatMoney(t, Math.abs(differenceMinor), currency) }
              )}
            />
          )}
        </>
      }
    >
      <CashCard order={order} label={t("shop.console.cash.due")} />
      <TextField
        control={form.control}
        name="amount"
        label={t("shop.console.cash.amount")}
        suffix={t(`shop.currencies.${currency}.symbol`)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <OrderReceipt order={order} />
    </FormScreen>
  );
}
