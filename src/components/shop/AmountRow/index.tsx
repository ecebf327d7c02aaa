import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui";
import { SPACING } from "@/theme";

const ROW_STYLE: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  justifyContent: "space-between",
  columnGap: SPACING.sm,
};

interface AmountRowProps {
  label: string;
  amountText: string;
  isTotal?: boolean;
}

export function AmountRow({
  label,
  amountText,
  isTotal = false,
}: AmountRowProps): ReactNode {
  const variant = isTotal ? "subheading" : "bodySmall";
  return (
    <View accessible aria-label={`${label}: ${amountText}`} style={ROW_STYLE}>
      <AppText variant={variant} color={isTotal ? "text" : "textSecondary"}>
        {label}
      </AppText>
      <AppText variant={variant}>{amountText}</AppText>
    </View>
  );
}
