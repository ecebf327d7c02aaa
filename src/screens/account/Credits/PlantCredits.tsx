import type { ReactNode } from "react";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { AppText, Card } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type CatalogPlant, getLocalizedField } from "@gharsa/domain";

import { styles } from "./styles";

export function PlantCredits({ plant }: { plant: CatalogPlant }): ReactNode {
  const language = useLanguage();

  return (
    <Card style={styles.plant}>
      <PlantPicture catalogPlant={plant} size={48} />
      <View style={styles.credits}>
        <AppText role="heading" variant="subheading">
          {getLocalizedField(plant, "name", language)}
        </AppText>
        {plant.photos.map(({ fileName, url, author, license }, index) => (
          // An index key lets the list recycle these views.
          <View key={index}>
            <AppText variant="label">
              {isolateLeftToRight(`${author} · ${license}`)}
            </AppText>
            {/* An editor's upload has its `url` as its `fileName`. */}
            {fileName !== url && (
              <AppText variant="caption" color="textSecondary">
                {isolateLeftToRight(fileName)}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
