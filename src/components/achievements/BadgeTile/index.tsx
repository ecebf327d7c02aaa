import type { ReactNode } from "react";
import type { DimensionValue } from "react-native";

import { AppPressable, AppText } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import { type Badge, getLocalizedField } from "@gharsa/domain";

import { BadgeArtwork } from "../BadgeArtwork";

import { styles } from "./styles";

interface BadgeTileProps {
  badge: Badge;
  width: DimensionValue;
  artworkSize: number;
  onPress: () => void;
}

export function BadgeTile({
  badge,
  width,
  artworkSize,
  onPress,
}: BadgeTileProps): ReactNode {
  const language = useLanguage();

  return (
    <AppPressable onPress={onPress} style={[styles.tile, { width }]}>
      <BadgeArtwork artwork={badge.artwork} size={artworkSize} />
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getLocalizedField(badge, "title", language)}
      </AppText>
    </AppPressable>
  );
}
