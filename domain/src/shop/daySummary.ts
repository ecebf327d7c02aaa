import { addDays } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import { getStartOfDay } from "../calendar/timeZones";

import type { Currency } from "./money";
import type { Order } from "./orderSchemas";

export interface InstantRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface CashTotal {
  currency: Currency;
  collectedMinor: number;
  /** The sum of the delivered orders' totals. */
  expectedMinor: number;
}

export interface DeliverySummary {
  deliveredCount: number;
  refusedCount: number;
  cashTotals: CashTotal[];
}

export function getLocalDayRange(
  date: CalendarDate,
  timeZone: string
): InstantRange {
  return {
    start: getStartOfDay(date, timeZone),
    end: getStartOfDay(addDays(date, 1), timeZone),
  };
}

export function summarizeDeliveries(orders: Order[]): DeliverySummary {
  const deliveredOrders = orders.filter(({ status }) => status === "delivered");
  const totals = new Map<Currency, CashTotal>();
  for (const { currency, cashCollectedMinor, totalMinor } of deliveredOrders) {
    const total = totals.get(currency);
    totals.set(currency, {
      currency,
      collectedMinor: (total?.collectedMinor ?? 0) + (cashCollectedMinor ?? 0),
      expectedMinor: (total?.expectedMinor ?? 0) + totalMinor,
    });
  }
  return {
    deliveredCount: deliveredOrders.length,
    refusedCount: orders.filter(({ status }) => status === "refused").length,
    cashTotals: [...totals.values()],
  };
}
