import type { ReactNode } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlantSearch } from "@/components/staff/PlantSearch";
import { Field, Notice } from "@/components/ui";
import { type CatalogPlantFormInput, MAX_LINKED_PLANTS } from "@gharsa/domain";

import { PairCard } from "./PairCard";

export function PairFields({ plantId }: { plantId: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const { fields, prepend, remove } = useFieldArray({ control, name: "pairs" });

  function addNeighbor(neighborId: string): void {
    prepend(
      {
        plantId: neighborId,
        relation: "companion",
        reasonAr: "",
        reasonEn: "",
      },
      { shouldFocus: false }
    );
  }

  return (
    <>
      {fields.length < MAX_LINKED_PLANTS ? (
        <Field label={t("editor.pairs.add")} hint={t("editor.pairs.hint")}>
          <PlantSearch
            label={t("editor.findPlant")}
            excludedIds={[plantId, ...fields.map((pair) => pair.plantId)]}
            onSelect={addNeighbor}
          />
        </Field>
      ) : (
        <Notice message={t("editor.listFull")} />
      )}
      {fields.map((pair, index) => (
        <PairCard
          key={pair.id}
          index={index}
          neighborId={pair.plantId}
          isInitiallyExpanded={pair.reasonEn === ""}
          onRemove={() => remove(index)}
        />
      ))}
    </>
  );
}
