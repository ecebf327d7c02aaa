import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";

/** The action of an empty state that caring for a plant fills. */
export function OpenGardenButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openGarden(): void {
    navigation.navigate("Tabs", {
      screen: "GardenTab",
      params: { screen: "Garden", pop: true },
    });
  }

  return (
    <Button
      icon="leaf-outline"
      label={t("achievements.openGarden")}
      onPress={openGarden}
    />
  );
}
