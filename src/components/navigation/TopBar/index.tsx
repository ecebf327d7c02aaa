import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { styles } from "./styles";

interface TopBarProps extends PropsWithChildren {
  title?: string;
  /** Shown in place of `title`. */
  titleContent?: ReactNode;
  /** `close` for the first screen of a modal. */
  dismissType?: "back" | "close";
}

/** The header of a pushed or modal screen. `children` are its actions. */
export function TopBar({
  title,
  titleContent,
  dismissType = "back",
  children,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={dismissType === "back" ? "chevron-back" : "close"}
        label={t(`common.${dismissType}`)}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {titleContent}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
