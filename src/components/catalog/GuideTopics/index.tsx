import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppText,
  Card,
  Icon,
  type IconName,
  type Tone,
  TONE_COLORS,
} from "@/components/ui";
import { isFoodPlant } from "@/helpers/catalog/isFoodPlant";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { usePalette } from "@/theme";
import {
  type CatalogPlant,
  getLocalizedField,
  GUIDE_SECTIONS,
  type GuideSection,
} from "@gharsa/domain";

import { useStyles } from "./styles";

const TOPIC_STYLES: Record<
  GuideSection | "harvest",
  { icon: IconName; tone: Tone }
> = {
  watering: { icon: "water-outline", tone: "water" },
  light: { icon: "sunny-outline", tone: "warning" },
  soil: { icon: "layers-outline", tone: "primary" },
  feeding: { icon: "flask-outline", tone: "primary" },
  pruning: { icon: "cut-outline", tone: "primary" },
  harvest: { icon: "basket-outline", tone: "primary" },
  propagation: { icon: "leaf-outline", tone: "primary" },
  problems: { icon: "bug-outline", tone: "warning" },
};

export function GuideTopics({ plant }: { plant: CatalogPlant }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const guide = getLocalizedField(plant, "guide", useLanguage());

  return (
    <Card>
      {GUIDE_SECTIONS.map((section, index) => {
        const topic =
          section === "pruning" && isFoodPlant(plant) ? "harvest" : section;
        const { icon, tone } = TOPIC_STYLES[topic];
        const { background, content } = TONE_COLORS[tone];

        return (
          <View
            key={section}
            style={[styles.topic, index > 0 && styles.dividedTopic]}
          >
            <View style={styles.header}>
              <View
                style={[
                  styles.iconDisc,
                  { backgroundColor: palette[background] },
                ]}
              >
                <Icon name={icon} size={18} color={content} />
              </View>
              <AppText role="heading" variant="subheading" style={styles.title}>
                {t(`catalog.guide.${topic}`)}
              </AppText>
            </View>
            <AppText color="textSecondary">{guide[section]}</AppText>
          </View>
        );
      })}
    </Card>
  );
}
