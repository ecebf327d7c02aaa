import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText, Button, Card, Icon } from "@/components/ui";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import { usePalette } from "@/theme";

import { useStyles } from "./styles";

const SAMPLE_PLANT = { id: "monstera", category: "houseplant" } as const;
const CORNERS_PATH =
  "M1 17V9a8 8 0 0 1 8-8h8M103 1h8a8 8 0 0 1 8 8v8M119 83v8a8 8 0 0 1-8 8h-8M17 99H9a8 8 0 0 1-8-8v-8";
const TIPS = [
  { key: "distance", icon: "expand-outline" },
  { key: "light", icon: "sunny-outline" },
  { key: "subject", icon: "leaf-outline" },
] as const;

interface ViewfinderProps {
  /** The attached photo, which replaces the sample plant and the button. */
  photoUri: string | undefined;
  onRequestPhoto: () => void;
}

/** Shows how to photograph a plant for identification. */
export function Viewfinder({
  photoUri,
  onRequestPhoto,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.frame}>
        {photoUri ? (
          <Image
            source={{ uri: photoUri }}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={styles.layer}>
            <Svg width="100%" height="100%" viewBox="0 0 120 100">
              <Path
                d={CORNERS_PATH}
                fill="none"
                stroke={palette.primary}
                strokeWidth={1.6}
                strokeLinecap="round"
              />
            </Svg>
            <Image
              source={getPlantIllustration(SAMPLE_PLANT).source}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
      <View style={styles.tips}>
        {TIPS.map(({ key, icon }) => (
          <View key={key} style={styles.tip}>
            <Icon name={icon} color="primary" />
            <AppText variant="caption" color="textSecondary" isCentered>
              {t(`assistant.viewfinder.tips.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      {!photoUri && (
        <Button
          icon="camera-outline"
          label={t("assistant.viewfinder.start")}
          onPress={onRequestPhoto}
        />
      )}
    </Card>
  );
}
