import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipGroup, PictureButton } from "@/components/ui";
import { PLANT_ILLUSTRATIONS } from "@assets/plants";
import { SYMPTOM_PICTURES } from "@assets/symptoms";

import { LinkChip } from "../LinkChip";

import { styles } from "./styles";

interface PhotoAlternativesProps {
  size?: "large" | "compact";
  onPickSymptoms: () => void;
}

/** The ways to identify and diagnose that need no photo recognition. */
export function PhotoAlternatives({
  size = "compact",
  onPickSymptoms,
}: PhotoAlternativesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchAction = {
    label: t("assistant.alternatives.searchCatalog"),
    onPress: openCatalog,
  };
  const pickerAction = {
    label: t("assistant.picker.open"),
    onPress: onPickSymptoms,
  };

  function openCatalog(): void {
    navigation.navigate("Tabs", {
      screen: "CatalogTab",
      params: { screen: "Catalog", pop: true },
    });
  }

  if (size === "compact") {
    return (
      <ChipGroup>
        <LinkChip {...searchAction} icon="search" />
        <LinkChip {...pickerAction} icon="medkit-outline" />
      </ChipGroup>
    );
  }

  return (
    <View style={styles.buttons}>
      <PictureButton
        {...searchAction}
        tint="green"
        hint={t("assistant.alternatives.searchCatalogHint")}
        picture={
          <Image
            aria-hidden
            source={PLANT_ILLUSTRATIONS.monstera?.source}
            style={styles.picture}
          />
        }
      />
      <PictureButton
        {...pickerAction}
        tint="peach"
        hint={t("assistant.picker.openHint")}
        picture={
          <Image
            aria-hidden
            source={SYMPTOM_PICTURES["leaves-darkSpots"]}
            style={styles.picture}
          />
        }
      />
    </View>
  );
}
