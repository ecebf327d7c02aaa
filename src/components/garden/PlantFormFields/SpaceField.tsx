import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NeighborAdvice } from "@/components/catalog/NeighborAdvice";
import { Button, Chip, ChipGroup, Field } from "@/components/ui";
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
  // The ids of the spaces that existed when the space editor was opened.
  const knownIdsRef = useRef<string[]>(null);
  const selectSpaceId = field.onChange;

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const addedSpace =
      knownIds && spaces.find(({ id }) => !knownIds.includes(id));
    if (!addedSpace) return;
    knownIdsRef.current = null;
    selectSpaceId(addedSpace.id);
  }, [spaces, selectSpaceId]);

  function openSpaceEditor(): void {
    knownIdsRef.current = spaces.map(({ id }) => id);
    navigation.navigate("SpaceEditor", {});
  }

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
        <Button
          variant="secondary"
          size="compact"
          icon="add"
          label={t("space.add")}
          onPress={openSpaceEditor}
        />
      </ChipGroup>
      <NeighborAdvice catalogPlant={catalogPlant} spaceId={field.value} />
    </Field>
  );
}
