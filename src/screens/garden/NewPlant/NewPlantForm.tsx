import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AttachedPhotoRow } from "@/components/assistant/AttachedPhotoRow";
import { PlantFormFields } from "@/components/garden/PlantFormFields";
import { SchedulePreview } from "@/components/garden/SchedulePreview";
import { FormScreen } from "@/components/navigation/FormScreen";
import { showToast } from "@/components/ui";
import type { NewPlantPhoto } from "@/helpers/assistant/types";
import { getPlantName } from "@/helpers/garden/gardenPlant";
import { usePlantForm } from "@/hooks/garden/usePlantForm";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { createUserPlantWithPhoto } from "@/store/assistant/newPlantThunks";
import { selectToday } from "@/store/device/deviceSlice";
import { createUserPlant } from "@/store/garden/plantThunks";
import type { CatalogPlant, PlantFormValues } from "@gharsa/domain";

interface NewPlantFormProps {
  catalogPlant: CatalogPlant;
  spaceId: string;
  photo: NewPlantPhoto | undefined;
  onRemovePhoto: () => void;
}

export function NewPlantForm({
  catalogPlant,
  spaceId,
  photo,
  onRemovePhoto,
}: NewPlantFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const form = usePlantForm({
    spaceId,
    nickname: null,
    container: "medium",
    plantedAt: today,
    initialWateredDate: null,
    baseWaterDaysOverride: null,
  });

  async function savePlant(values: PlantFormValues): Promise<void> {
    await dispatch(
      photo
        ? createUserPlantWithPhoto(catalogPlant.id, values, photo)
        : createUserPlant(catalogPlant.id, values)
    );
    await showToast({
      icon: "leaf",
      message: t("plant.added", {
        name: getPlantName({ ...values, catalogPlant }, language),
      }),
    });
  }

  return (
    <FormScreen
      title={t("plant.add")}
      dismissType="back"
      form={form}
      submitLabel={t("plant.addToGarden")}
      onSave={savePlant}
      onSaved={() => navigation.getParent()?.goBack()}
      summary={
        <SchedulePreview
          control={form.control}
          plant={{
            catalogPlant,
            addedDate: today,
            lastWatering: null,
            postponement: null,
          }}
        />
      }
    >
      {photo && (
        <AttachedPhotoRow
          uri={photo.uri}
          subtitle={t("assistant.newPlantPhoto.hint")}
          onRemove={onRemovePhoto}
        />
      )}
      <PlantFormFields
        control={form.control}
        catalogPlant={catalogPlant}
        asksLastWatering
      />
    </FormScreen>
  );
}
