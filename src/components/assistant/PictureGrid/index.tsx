import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppPressable, AppText, Icon } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";

interface PictureGridProps {
  role: "button" | "checkbox" | "radio";
  options: {
    id: string;
    picture: ImageProps["source"];
    label: string;
    isSelected: boolean;
    onPress: () => void;
  }[];
}

export function PictureGrid({ role, options }: PictureGridProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {options.map(({ id, picture, label, isSelected, onPress }) => (
        <View key={id} style={styles.cell}>
          <AppPressable
            role={role}
            aria-label={label}
            aria-checked={role === "button" ? undefined : isSelected}
            onPress={onPress}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Image aria-hidden source={picture} style={styles.picture} />
            <AppText
              variant="caption"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="checkmark-circle" color="primary" />
              </View>
            )}
          </AppPressable>
        </View>
      ))}
    </View>
  );
}
