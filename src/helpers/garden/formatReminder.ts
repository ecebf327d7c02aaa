import type { TFunction } from "i18next";

export const MAX_NAMED_PLANTS = 6;

/** `plantNames` are the first of the `dueCount` plants. */
export function formatReminder(
  t: TFunction,
  plantNames: string[],
  dueCount: number
): { title: string; body: string } {
  const names = plantNames.join(t("common.listSeparator"));
  const unnamedCount = dueCount - plantNames.length;

  return {
    title: t("watering.reminder.title", { count: dueCount }),
    body:
      unnamedCount > 0
        ? t("watering.reminder.namesAndMore", { names, count: unnamedCount })
        : names,
  };
}
