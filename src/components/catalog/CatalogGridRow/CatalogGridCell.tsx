import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Card, Icon } from "@/components/ui";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { usePalette } from "@/theme";
import { type CatalogPlant, getLocalizedField } from "@gharsa/domain";

import { SUN_ICONS } from "../sunIcons";

import { styles } from "./styles";

export const CatalogGridCell = memo(function CatalogGridCell({
  plant,
}: {
  plant: CatalogPlant;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const name = getLocalizedField(plant, "name", useLanguage());
  const { source, tint } = getPlantIllustration(plant);
  const accessibleName = [
    name,
    t(`plant.sun.${plant.sun}`),
    t("catalog.waterInterval", {
      interval: t("watering.every", { count: plant.baseWaterDays }),
    }),
  ].join(t("common.listSeparator"));

  return (
    <AppPressable
      aria-label={accessibleName}
      onPress={() =>
        navigation.navigate("CatalogPlant", { catalogPlantId: plant.id })
      }
      style={styles.cell}
    >
      <Card style={styles.card}>
        <View
          style={[styles.picture, { backgroundColor: palette[`${tint}Tint`] }]}
        >
          <Image
            source={source}
            recyclingKey={plant.id}
            contentFit="contain"
            style={styles.illustration}
          />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <View style={styles.facts}>
            <View style={styles.fact}>
              <Icon
                name={SUN_ICONS[plant.sun]}
                size={14}
                color="textSecondary"
              />
              <AppText variant="caption" color="textSecondary">
                {t(`catalog.shortSun.${plant.sun}`)}
              </AppText>
            </View>
            <View style={styles.fact}>
              <Icon name="water-outline" size={14} color="textSecondary" />
              <AppText variant="caption" color="textSecondary">
                {t("calendar.dayCount", { count: plant.baseWaterDays })}
              </AppText>
            </View>
          </View>
        </View>
      </Card>
    </AppPressable>
  );
});
