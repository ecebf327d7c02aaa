import type { ReactNode } from "react";
import { View } from "react-native";

import {
  AppText,
  Icon,
  type IconName,
  type Tone,
  TONE_COLORS,
} from "@/components/ui";

import { styles } from "./styles";

interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
}

export function SectionHeading({
  title,
  icon,
  tone = "primary",
}: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {icon && <Icon name={icon} color={TONE_COLORS[tone].content} />}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}
