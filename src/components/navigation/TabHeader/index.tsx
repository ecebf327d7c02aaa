import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { styles } from "./styles";

interface TabHeaderProps extends PropsWithChildren {
  caption: string;
  title: string;
}

/** The header of a tab's first screen. `children` are its round buttons. */
export function TabHeader({
  caption,
  title,
  children,
}: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
