import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { AppText, IconButton } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type CatalogPlant, getInlinePlantName } from "@gharsa/domain";

import { useStyles } from "./styles";

interface SelectedPlantRowProps {
  plant: CatalogPlant;
  onClear: () => void;
}

/** Names the plant that the next message is about. */
export function SelectedPlantRow({
  plant,
  onClear,
}: SelectedPlantRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getInlinePlantName(plant, useLanguage());

  return (
    <View style={styles.selectedPlant}>
      <PlantPicture catalogPlant={plant} size={36} />
      <AppText variant="label" numberOfLines={1} style={styles.fill}>
        {t("assistant.aboutPlant", { name })}
      </AppText>
      <IconButton
        icon="close"
        iconSize={18}
        variant="plain"
        label={t("assistant.clearPlant")}
        onPress={onClear}
      />
    </View>
  );
}
