import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, PictureTile } from "@/components/ui";

import { styles } from "./styles";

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
  return (
    <View style={styles.grid}>
      {options.map(({ id, picture, label, isSelected, onPress }) => (
        <View key={id} style={styles.cell}>
          <PictureTile
            role={role}
            label={label}
            isSelected={isSelected}
            onPress={onPress}
            style={styles.tile}
          >
            <Image aria-hidden source={picture} style={styles.picture} />
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="checkmark-circle" color="primary" />
              </View>
            )}
          </PictureTile>
        </View>
      ))}
    </View>
  );
}
