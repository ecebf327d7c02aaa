import type { TFunction } from "i18next";

import {
  type CartLimit,
  type Currency,
  formatAmount,
  getLocalizedField,
  type Language,
  type Product,
} from "@gharsa/domain";

import { BackendError } from "../errors/BackendError";
import { getErrorMessage } from "../errors/getErrorMessage";
import { isolateLeftToRight } from "../text/isolateLeftToRight";

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+\.)/g;

/** "1,250.00 EGP". `Intl` would choose Arabic-Indic digits in some locales. */
export function formatMoney(
  t: TFunction,
  amountMinor: number,
  currency: Currency
): string {
  const amount = formatAmount(amountMinor, currency);
  return `${amount.replace(THOUSANDS_BOUNDARY, ",")} ${t(`shop.currencies.${currency}.symbol`)}`;
}

export function formatDeliveryFee(
  t: TFunction,
  feeMinor: number,
  currency: Currency
): string {
  return feeMinor === 0
    ? t("shop.receipt.free")
    : formatMoney(t, feeMinor, currency);
}

export function formatOrderNumber(orderNumber: string): string {
  return isolateLeftToRight(`#${orderNumber}`);
}

export function formatCartLimit(
  t: TFunction,
  limit: CartLimit,
  { stock }: Product
): string {
  return limit === "stock"
    ? t("shop.limits.stock", { count: stock })
    : t(`shop.limits.${limit}`);
}

/** `getErrorMessage`, with the values that the store's refusals carry. */
export function getShopErrorMessage(
  t: TFunction,
  language: Language,
  error: unknown
): string {
  const details = error instanceof BackendError ? error.details : undefined;
  switch (details?.code) {
    case "totalChanged":
      return t("shop.refusals.totalChanged", {
        total: formatMoney(t, details.totalMinor, details.currency),
      });
    case "orderIdUsed":
      return t("shop.refusals.orderIdUsed", {
        number: formatOrderNumber(details.orderNumber),
      });
    case "stockInsufficient":
      return details.shortages
        .map((shortage) =>
          t("shop.refusals.shortage", {
            name: getLocalizedField(shortage, "name", language),
            qty: shortage.qty,
            stock: shortage.stock,
          })
        )
        .join("\n");
    default:
      return getErrorMessage(t, error);
  }
}
