import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlantFormFields } from "@/components/garden/PlantFormFields";
import { SchedulePreview } from "@/components/garden/SchedulePreview";
import { FormScreen } from "@/components/navigation/FormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { Screen } from "@/components/ui";
import { getChangedFields } from "@/helpers/forms/getChangedFields";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { usePlantForm } from "@/hooks/garden/usePlantForm";
import { useRoutePlant } from "@/hooks/garden/useRoutePlant";
import { useAppDispatch } from "@/hooks/useAppStore";
import { editUserPlant } from "@/store/garden/plantThunks";
import type { PlantFormValues } from "@gharsa/domain";

function EditPlantForm({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [initialValues] = useState<PlantFormValues>(plant);
  const form = usePlantForm(initialValues);

  return (
    <FormScreen
      title={t("plant.editTitle")}
      form={form}
      onSave={(values) =>
        dispatch(
          editUserPlant(plant.id, getChangedFields(initialValues, values))
        )
      }
      summary={
        !plant.archived && (
          <SchedulePreview control={form.control} plant={plant} />
        )
      }
    >
      <PlantFormFields
        control={form.control}
        catalogPlant={plant.catalogPlant}
        asksLastWatering={plant.lastWatering === null}
      />
    </FormScreen>
  );
}

export function PlantEditorScreen({
  route,
}: MainScreenProps<"PlantEditor">): ReactNode {
  const plant = useRoutePlant(route.params.plantId);
  return plant ? <EditPlantForm plant={plant} /> : <Screen />;
}
