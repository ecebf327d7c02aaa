import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/context/ServicesContext";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import { listGalleryPhotos } from "@/helpers/catalog/listGalleryPhotos";
import type { StoredPhoto } from "@/helpers/database";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { usePalette } from "@/theme";
import { type CatalogPlant, getLocalizedField } from "@gharsa/domain";

import { GalleryPage } from "./GalleryPage";
import { useStyles } from "./styles";

interface PlantGalleryProps {
  plant: CatalogPlant;
  ownPhoto?: StoredPhoto | null;
}

/** The hero of a `HeroScreen`: a pager of photos over the illustration. */
export function PlantGallery({
  plant,
  ownPhoto,
}: PlantGalleryProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const language = useLanguage();
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const { source, tint } = getPlantIllustration(plant);
  const photos = listGalleryPhotos(services, plant.photos, ownPhoto).filter(
    ({ uri }) => !failedUris.includes(uri)
  );

  return (
    <View style={[styles.gallery, { backgroundColor: palette[`${tint}Tint`] }]}>
      <Image
        aria-hidden
        source={source}
        contentFit="contain"
        style={[styles.illustration, { marginTop: insets.top }]}
      />
      <ScrollView
        // A new first photo resets the pager to its first page.
        key={photos[0]?.uri}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        style={StyleSheet.absoluteFill}
      >
        {photos.map((photo, index) => (
          <GalleryPage
            key={photo.uri}
            photo={photo}
            plantName={getLocalizedField(plant, "name", language)}
            pageIndex={index}
            pageCount={photos.length}
            onError={() => setFailedUris((uris) => [...uris, photo.uri])}
          />
        ))}
      </ScrollView>
    </View>
  );
}
