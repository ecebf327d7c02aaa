import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Artwork } from "@/components/ui";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectActivePlants } from "@/store/garden/gardenSelectors";

import { COVER_PLANT_SIZE, useStyles } from "./styles";

/** A shelf with a few of the species that the gardener grows. */
export function ProfileCover(): ReactNode {
  const styles = useStyles();
  const maxPlantCount = useIsNarrowWindow() ? 2 : 3;
  const plants = useAppSelector(selectActivePlants);
  const species = [...new Set(plants.map(({ catalogPlant }) => catalogPlant))];

  return (
    <View aria-hidden style={styles.cover}>
      <View style={styles.shelf} />
      {species.length === 0 && (
        <Artwork name="space-pots" size={COVER_PLANT_SIZE} />
      )}
      {species.slice(0, maxPlantCount).map((catalogPlant) => (
        <Image
          key={catalogPlant.id}
          source={getPlantIllustration(catalogPlant).source}
          style={styles.coverPlant}
        />
      ))}
    </View>
  );
}
