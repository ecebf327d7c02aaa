import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, IconButton } from "@/components/ui";

import { useStyles } from "./styles";

interface PhotoScreenProps extends PropsWithChildren {
  title?: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  onClose: () => void;
}

/** The layout of the camera and the viewer, black in both colour schemes. */
export function PhotoScreen({
  title,
  headerAction,
  footer,
  onClose,
  children,
}: PhotoScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          iconSize={26}
          variant="onDark"
          label={t("common.close")}
          onPress={onClose}
        />
        {title !== undefined && (
          <AppText
            role="heading"
            variant="subheading"
            color="onHero"
            isCentered
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {headerAction}
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}
