import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppText,
  Icon,
  type IconName,
  type Tone,
  TONE_COLORS,
} from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE, usePalette } from "@/theme";
import type { CatalogPlant } from "@gharsa/domain";

import { SUN_ICONS } from "../sunIcons";

import { styles } from "./styles";

interface CareTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

function CareTile({ icon, tone, label, value }: CareTileProps): ReactNode {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];
  const textProps = {
    isCentered: true,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  };

  return (
    <View
      accessible
      role="listitem"
      style={[styles.tile, { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} size={22} color={content} />
      <AppText {...textProps} variant="caption" color={content}>
        {label}
      </AppText>
      <AppText {...textProps} variant="labelStrong">
        {value}
      </AppText>
    </View>
  );
}

export function CareTiles({ plant }: { plant: CatalogPlant }): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="list" style={styles.tiles}>
      <CareTile
        icon="water-outline"
        tone="water"
        label={t("catalog.facts.water")}
        value={t("watering.every", { count: plant.baseWaterDays })}
      />
      <CareTile
        icon={SUN_ICONS[plant.sun]}
        tone="warning"
        label={t("catalog.facts.sun")}
        value={t(`plant.sun.${plant.sun}`)}
      />
      <CareTile
        icon="speedometer-outline"
        tone="primary"
        label={t("catalog.facts.difficulty")}
        value={t(`catalog.facts.difficulties.${plant.difficulty}`)}
      />
    </View>
  );
}
