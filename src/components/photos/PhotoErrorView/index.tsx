import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Icon, type IconName } from "@/components/ui";

import { useStyles } from "./styles";

interface PhotoErrorViewProps {
  icon: IconName;
  message: string;
  onRetry: () => void;
}

/** Covers a photo or a camera preview that failed to load. */
export function PhotoErrorView({
  icon,
  message,
  onRetry,
}: PhotoErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.overlay}>
      <Icon name={icon} size={44} color="onHero" />
      <AppText color="onHero" isCentered>
        {message}
      </AppText>
      <Button
        variant="onHero"
        size="compact"
        icon="refresh"
        label={t("common.retry")}
        onPress={onRetry}
      />
    </View>
  );
}
