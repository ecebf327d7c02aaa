import type { ReactNode } from "react";

import { ListRow } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type CatalogPlant, getLocalizedField } from "@gharsa/domain";

import { PlantPicture } from "../PlantPicture";

interface CatalogPlantRowProps {
  plant: CatalogPlant;
  /** The default is the scientific name. */
  subtitle?: string;
  onPress?: () => void;
}

export function CatalogPlantRow({
  plant,
  subtitle = plant.scientificName,
  onPress,
}: CatalogPlantRowProps): ReactNode {
  const name = getLocalizedField(plant, "name", useLanguage());

  return (
    <ListRow
      leading={<PlantPicture catalogPlant={plant} size={56} />}
      title={name}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
