import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, IconButton, Rayhan } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";

interface ChatHeaderProps extends PropsWithChildren {
  remainingCount: number | undefined;
}

/** `children` are its round buttons. */
export function ChatHeader({
  remainingCount,
  children,
}: ChatHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(({ routes }) => routes[0]?.key !== key);

  return (
    <View style={styles.header}>
      {isPushed ? (
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
      ) : (
        <View style={styles.avatar}>
          <Rayhan size={42} />
        </View>
      )}
      <View style={styles.fill}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t("assistant.name")}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {remainingCount === undefined
            ? t("assistant.tagline")
            : t("assistant.remaining", { count: remainingCount })}
        </AppText>
      </View>
      {children}
    </View>
  );
}
