import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import type { StoredPhoto } from "@/helpers/database";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { usePalette } from "@/theme";
import type { CatalogPlant } from "@gharsa/domain";

import { styles } from "./styles";

interface PlantPictureProps {
  catalogPlant: Pick<CatalogPlant, "id" | "category">;
  /** Covers the illustration once it has loaded. */
  photo?: StoredPhoto | null;
  size: number;
}

/** A plant's square picture, for lists. */
export function PlantPicture({
  catalogPlant,
  photo,
  size,
}: PlantPictureProps): ReactNode {
  const services = useServices();
  const palette = usePalette();
  const { source, tint } = getPlantIllustration(catalogPlant);
  const photoUri = photo && resolvePhotoUri(services, photo, "thumbnail");

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: palette[`${tint}Tint`] },
      ]}
    >
      <Image
        source={source}
        recyclingKey={catalogPlant.id}
        style={styles.illustration}
      />
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
