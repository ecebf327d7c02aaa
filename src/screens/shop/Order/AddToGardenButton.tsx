import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { SPACING } from "@/theme";
import { getLocalizedField, type OrderItem } from "@gharsa/domain";

const BUTTON_STYLE = {
  alignSelf: "flex-start",
  marginTop: SPACING.xs,
} as const;

/** Opens the item's plant, or the plant picker if the item names none. */
export function AddToGardenButton({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getLocalizedField(item, "name", useLanguage());
  const plant = useAppSelector(selectCatalogPlantsById).get(
    item.catalogPlantId ?? ""
  );
  if (item.category === "pots") return null;

  return (
    <Button
      variant="secondary"
      size="compact"
      icon="leaf"
      label={t("plant.addToGarden")}
      accessibleName={t("shop.order.addNamedToGarden", { name })}
      onPress={() =>
        navigation.navigate(
          "AddPlant",
          plant
            ? { screen: "NewPlant", params: { catalogPlantId: plant.id } }
            : { screen: "PlantPicker", params: {} }
        )
      }
      style={BUTTON_STYLE}
    />
  );
}
