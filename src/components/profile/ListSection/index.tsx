import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";

import { styles } from "./styles";

interface ListSectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

/** A heading over a card of `ListRow`s. */
export function ListSection({
  title,
  hint,
  children,
}: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <Card isList>{children}</Card>
    </View>
  );
}
