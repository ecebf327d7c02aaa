import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { AppPressable, IconButton } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { getLocalizedField, type PlantMatch } from "@gharsa/domain";

import { ConfidenceBar } from "../ConfidenceBar";

import { styles } from "./styles";

interface MatchListProps {
  matches: PlantMatch[];
  onOpen: (catalogPlantId: string) => void;
  onAdd: (catalogPlantId: string) => void;
}

export function MatchList({
  matches,
  onOpen,
  onAdd,
}: MatchListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const plantsById = useAppSelector(selectCatalogPlantsById);

  return matches.map(({ plantId, confidence }, index) => {
    const plant = plantsById.get(plantId);
    // An editor's new plant arrives with the next sync.
    if (!plant) return null;

    const name = getLocalizedField(plant, "name", language);
    return (
      <View key={plantId} style={styles.row}>
        <AppPressable
          onPress={() => onOpen(plantId)}
          style={[styles.row, styles.plant]}
        >
          <PlantPicture catalogPlant={plant} size={48} />
          <ConfidenceBar label={name} confidence={confidence} />
        </AppPressable>
        <IconButton
          icon="add"
          variant={index === 0 ? "primary" : "tonal"}
          label={t("assistant.matches.add", { name })}
          onPress={() => onAdd(plantId)}
        />
      </View>
    );
  });
}
