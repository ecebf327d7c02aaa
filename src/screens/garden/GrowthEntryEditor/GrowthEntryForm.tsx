import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlantSummaryRow } from "@/components/garden/PlantSummaryRow";
import { FormScreen } from "@/components/navigation/FormScreen";
import { Card, DateField, DeleteButton, TextField } from "@/components/ui";
import type { StoredGrowthEntry } from "@/helpers/database";
import { formatMeasurement } from "@/helpers/garden/formatGrowth";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import type { HeightMeasurement } from "@/helpers/garden/growthHistory";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { deleteGrowthEntry } from "@/store/garden/growthThunks";
import { MAX_NOTE_LENGTH } from "@gharsa/domain";

import { PhotoField } from "./PhotoField";
import { useGrowthEntryForm } from "./useGrowthEntryForm";

interface GrowthEntryFormProps {
  plant: GardenPlant;
  /** Undefined for a new entry. */
  entry: StoredGrowthEntry | undefined;
  latestMeasurement: HeightMeasurement | undefined;
}

export function GrowthEntryForm({
  plant,
  entry,
  latestMeasurement,
}: GrowthEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { form, photoUri, setPhotoUri, saveEntry } = useGrowthEntryForm(
    plant.id,
    entry
  );
  const lastHeightText =
    latestMeasurement &&
    t("growth.lastHeight", {
      measurement: formatMeasurement(t, latestMeasurement, today),
    });

  return (
    <FormScreen
      title={t(entry ? "growth.editTitle" : "growth.addTitle")}
      form={form}
      onSave={saveEntry}
    >
      <Card isList>
        <PlantSummaryRow plant={plant} subtitle={lastHeightText} />
      </Card>
      <PhotoField uri={photoUri} onChange={setPhotoUri} />
      <TextField
        control={form.control}
        name="heightCm"
        label={t("growth.height")}
        hint={t("growth.heightHint")}
        suffix={t("growth.centimeters")}
        inputMode="decimal"
        returnKeyType="done"
        isOptional
      />
      <DateField
        control={form.control}
        name="at"
        label={t("growth.date")}
        maximumDate={today}
      />
      <TextField
        control={form.control}
        name="note"
        label={t("growth.note")}
        placeholder={t("growth.notePrompt")}
        isOptional
        multiline
        lengthLimit={MAX_NOTE_LENGTH}
      />
      {entry && (
        <DeleteButton
          label={t("growth.delete.action")}
          confirmationTitle={t("growth.delete.title")}
          confirmationMessage={t("growth.delete.message")}
          onDelete={() => dispatch(deleteGrowthEntry(entry.id))}
        />
      )}
    </FormScreen>
  );
}
