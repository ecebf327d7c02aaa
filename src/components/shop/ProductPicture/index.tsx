import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { usePalette } from "@/theme";
import type { Product } from "@gharsa/domain";

import { styles } from "./styles";

const POT_ILLUSTRATION = {
  source: require("@assets/artwork/container-large.webp"),
  tint: "sand",
} as const;
const SEEDLING_ILLUSTRATION = {
  source: require("@assets/artwork/container-ground.webp"),
  tint: "green",
} as const;

interface ProductPictureProps {
  product: Pick<Product, "category" | "catalogPlantId">;
  photoUrl: string | null | undefined;
  photoSize?: "full" | "thumbnail";
  /** Sizes the picture. The default is a list row's square. */
  style?: StyleProp<ViewStyle>;
}

/** A photo over an illustration, which shows while it loads and if it fails. */
export function ProductPicture({
  product: { category, catalogPlantId },
  photoUrl,
  photoSize = "thumbnail",
  style = styles.rowPicture,
}: ProductPictureProps): ReactNode {
  const { media } = useServices();
  const palette = usePalette();
  const plant = useAppSelector(selectCatalogPlantsById).get(
    catalogPlantId ?? ""
  );
  const categoryIllustration =
    category === "pots" ? POT_ILLUSTRATION : SEEDLING_ILLUSTRATION;
  const { source, tint } = plant
    ? getPlantIllustration(plant)
    : categoryIllustration;

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: palette[`${tint}Tint`] }, style]}
    >
      <Image source={source} contentFit="contain" style={styles.illustration} />
      {photoUrl ? (
        <Image
          source={{ uri: media.resolveUri(photoUrl, photoSize) }}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
