import type { ReactNode } from "react";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { ListRow } from "@/components/ui";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { useLanguage } from "@/hooks/ui/useLanguage";

interface PlantSummaryRowProps {
  plant: GardenPlant;
  /** The default is the name of the plant's space. */
  subtitle?: string;
  onPress?: () => void;
}

export function PlantSummaryRow({
  plant,
  subtitle = plant.space.name,
  onPress,
}: PlantSummaryRowProps): ReactNode {
  const language = useLanguage();

  return (
    <ListRow
      leading={
        <PlantPicture
          catalogPlant={plant.catalogPlant}
          photo={plant.latestPhoto}
          size={56}
        />
      }
      title={getPlantName(plant, language)}
      subtitle={subtitle}
      trailing={null}
      onPress={onPress}
    />
  );
}
