import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NeighborAdvice } from "@/components/catalog/NeighborAdvice";
import { Chip, ChipGroup, Field, IconButton } from "@/components/ui";
import type { PlantFormControl } from "@/hooks/garden/usePlantForm";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSpaces } from "@/store/garden/gardenSlice";
import type { CatalogPlant } from "@gharsa/domain";

interface SpaceFieldProps {
  control: PlantFormControl;
  catalogPlant: CatalogPlant;
}

export function SpaceField({
  control,
  catalogPlant,
}: SpaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spaces = useAppSelector(selectSpaces);
  const { field } = useController({ control, name: "spaceId" });

  return (
    <Field label={t("plant.space")}>
      <ChipGroup>
        {spaces.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
        <IconButton
          icon="add"
          variant="tonal"
          label={t("space.add")}
          onPress={() => navigation.navigate("SpaceEditor", {})}
        />
      </ChipGroup>
      <NeighborAdvice catalogPlant={catalogPlant} spaceId={field.value} />
    </Field>
  );
}
