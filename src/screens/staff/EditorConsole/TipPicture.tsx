import type { ReactNode } from "react";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { TIP_CONDITION_ICONS } from "@/components/editor/tipIcons";
import { Icon } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import type { DailyTip } from "@gharsa/domain";

import { TIP_PICTURE_SIZE, useStyles } from "./styles";

/** The tip's first plant, or else the icon of its weather or its season. */
export function TipPicture({ tip }: { tip: DailyTip }): ReactNode {
  const styles = useStyles();
  const plant = useAppSelector(selectCatalogPlantsById).get(
    tip.plantIds[0] ?? ""
  );
  if (plant)
    return <PlantPicture catalogPlant={plant} size={TIP_PICTURE_SIZE} />;

  const condition = tip.weatherConditions[0] ?? tip.seasons[0];
  return (
    <View style={styles.tipIcon}>
      <Icon
        name={condition ? TIP_CONDITION_ICONS[condition] : "bulb-outline"}
        size={26}
        color="warning"
      />
    </View>
  );
}
