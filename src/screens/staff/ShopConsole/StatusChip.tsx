import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import {
  CONSOLE_POLLING,
  useGetOrderCountQuery,
} from "@/store/shop/consoleApi";
import { isOrderOpen, type OrderStatus } from "@gharsa/domain";

interface StatusChipProps {
  status: OrderStatus;
  isSelected: boolean;
  onPress: () => void;
}

/** Counts the orders of a status that still needs work. */
export function StatusChip({
  status,
  ...chipProps
}: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  const { data: orderCount } = useGetOrderCountQuery(status, {
    ...CONSOLE_POLLING,
    skip: !isOrderOpen(status),
  });
  const label = t(`shop.statuses.${status}`);

  return (
    <Chip
      {...chipProps}
      role="radio"
      label={orderCount ? `${label} (${orderCount})` : label}
    />
  );
}
