import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText, Icon, Rayhan } from "@/components/ui";

import { useStyles } from "./styles";

const MIN_HEIGHT_FOR_SKY = 780;

/** Rayhan between two pots, giving a sample of the app's advice. */
export function WelcomeScene(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const figureSize = Math.min(width * 0.4, height * 0.2);
  // The negative margin trims an illustration's transparent edges.
  const plantStyle = {
    width: figureSize,
    height: figureSize,
    marginHorizontal: -figureSize * 0.3,
  };

  return (
    <View aria-hidden style={styles.scene}>
      {height / fontScale >= MIN_HEIGHT_FOR_SKY && (
        <View style={styles.sky}>
          <View style={styles.cloud}>
            <Icon name="rainy" size={64} color="water" />
          </View>
          <View style={styles.sun}>
            <Icon name="sunny" size={84} color="heroSun" />
          </View>
        </View>
      )}
      <View style={styles.bubble}>
        <AppText variant="label" isCentered>
          {t("auth.welcome.speech")}
        </AppText>
      </View>
      <View style={styles.bubbleTail} />
      <View style={styles.floor} />
      <View style={styles.plants}>
        <Image
          source={require("@assets/plants/tomato.webp")}
          style={plantStyle}
        />
        <Rayhan pose="happy" size={figureSize} />
        <Image
          source={require("@assets/plants/lemon.webp")}
          style={plantStyle}
        />
      </View>
    </View>
  );
}
