import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusBarScrim } from "@/components/catalog/PlantGallery/StatusBarScrim";
import { Pager } from "@/components/photos/Pager";
import { ProductPicture } from "@/components/shop/ProductPicture";
import { AppText } from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { Product } from "@gharsa/domain";

import { useStyles } from "./styles";

export function ProductGallery({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const { photos } = product;

  function renderPicture(photoUrl: string | null): ReactNode {
    return (
      <ProductPicture
        product={product}
        photoUrl={photoUrl}
        photoSize="full"
        style={styles.picture}
      />
    );
  }

  if (photos.length === 0) return renderPicture(null);
  return (
    <>
      <Pager
        items={photos}
        index={index}
        onIndexChange={setIndex}
        getKey={(photoUrl) => photoUrl}
        renderItem={renderPicture}
      />
      <StatusBarScrim />
      {photos.length > 1 && (
        <View style={styles.photoPosition}>
          <AppText
            variant="micro"
            color="onHero"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t("photos.viewer.position", {
              position: index + 1,
              total: photos.length,
            })}
          </AppText>
        </View>
      )}
    </>
  );
}
