import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Icon, TONE_COLORS } from "@/components/ui";
import { listPairedPlants } from "@/helpers/catalog/listPairedPlants";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { selectActivePlants } from "@/store/garden/gardenSelectors";
import { usePalette } from "@/theme";
import {
  type CatalogPlant,
  findNeighbors,
  getLocalizedField,
} from "@gharsa/domain";

import { RELATION_STYLES } from "../relationStyles";

import { styles } from "./styles";

const COLLAPSED_NEIGHBOR_COUNT = 3;

interface NeighborAdviceProps {
  catalogPlant: CatalogPlant;
  spaceId: string;
}

/** The antagonists and companions of `catalogPlant` that grow in the space. */
export function NeighborAdvice({
  catalogPlant,
  spaceId,
}: NeighborAdviceProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const gardenPlants = useAppSelector(selectActivePlants);
  const plantsById = useAppSelector(selectCatalogPlantsById);
  const [isExpanded, setIsExpanded] = useState(false);

  const idsInSpace = gardenPlants
    .filter((plant) => plant.spaceId === spaceId)
    .map((plant) => plant.catalogPlantId);
  const neighbors = listPairedPlants(
    catalogPlant,
    findNeighbors(catalogPlant, idsInSpace),
    plantsById,
    language
  );
  if (neighbors.length === 0) return null;

  const visibleNeighbors = isExpanded
    ? neighbors
    : neighbors.slice(0, COLLAPSED_NEIGHBOR_COUNT);

  return (
    <View style={styles.list}>
      {visibleNeighbors.map(({ plant, relation, reason }) => {
        const { icon, tone } = RELATION_STYLES[relation];
        const { background, content } = TONE_COLORS[tone];

        return (
          <View
            key={plant.id}
            accessible
            role="note"
            style={[styles.advice, { backgroundColor: palette[background] }]}
          >
            <View style={styles.titleRow}>
              <Icon name={icon} size={16} color={content} />
              <AppText
                variant="labelStrong"
                color={content}
                style={styles.title}
              >
                {t(`catalog.neighbors.${relation}.advice`, {
                  name: getLocalizedField(plant, "name", language),
                })}
              </AppText>
            </View>
            <AppText variant="caption">{reason}</AppText>
          </View>
        );
      })}
      {visibleNeighbors.length < neighbors.length && (
        <Button
          variant="text"
          size="compact"
          label={t("catalog.neighbors.showAll", { total: neighbors.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
