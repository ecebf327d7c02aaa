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
import { isFoodPlant } from "@/helpers/catalog/isFoodPlant";
import { usePalette } from "@/theme";
import type { CatalogPlant, Toxicity } from "@gharsa/domain";

import { styles } from "./styles";

const SUBJECTS = {
  people: { field: "humanToxicity", icon: "people-outline" },
  pets: { field: "petToxicity", icon: "paw-outline" },
} as const;

const TOXICITY_STYLES: Record<Toxicity, { icon: IconName; tone: Tone }> = {
  nonToxic: { icon: "checkmark-circle", tone: "primary" },
  toxic: { icon: "warning", tone: "warning" },
  unknown: { icon: "help-circle", tone: "warning" },
};

interface SafetyRowProps {
  plant: CatalogPlant;
  subject: keyof typeof SUBJECTS;
}

export function SafetyRow({ plant, subject }: SafetyRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const toxicity = plant[SUBJECTS[subject].field];
  const { icon, tone } = TOXICITY_STYLES[toxicity];
  const { background, content } = TONE_COLORS[tone];
  // A toxic food plant has an edible part. An ornamental, such as oleander,
  // can be toxic throughout.
  const verdict =
    toxicity === "toxic" && isFoodPlant(plant) ? "partlyToxic" : toxicity;

  return (
    <View
      accessible
      role="note"
      style={[styles.row, { backgroundColor: palette[background] }]}
    >
      <Icon name={SUBJECTS[subject].icon} color={content} />
      <View style={styles.texts}>
        <AppText variant="caption" color={content}>
          {t(`catalog.safety.${subject}`)}
        </AppText>
        <AppText variant="labelStrong" color={content}>
          {t(`catalog.safety.${verdict}`)}
        </AppText>
      </View>
      <Icon name={icon} color={content} />
    </View>
  );
}
