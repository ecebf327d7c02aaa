import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import { DateField, DeleteButton, TextField } from "@/components/ui";
import type { StoredGrowthEntry } from "@/helpers/database";
import { formatMeasurement } from "@/helpers/garden/formatGrowth";
import type { HeightMeasurement } from "@/helpers/garden/growthHistory";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { deleteGrowthEntry } from "@/store/garden/growthThunks";
import { MAX_NOTE_LENGTH } from "@gharsa/domain";

import { PhotoField } from "./PhotoField";
import { useGrowthEntryForm } from "./useGrowthEntryForm";

interface GrowthEntryFormProps {
  plantId: string;
  /** Undefined for a new entry. */
  entry: StoredGrowthEntry | undefined;
  latestMeasurement: HeightMeasurement | undefined;
}

export function GrowthEntryForm({
  plantId,
  entry,
  latestMeasurement,
}: GrowthEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { form, photoUri, setPhotoUri, saveEntry } = useGrowthEntryForm(
    plantId,
    entry
  );
  const heightHint =
    latestMeasurement && !entry
      ? t("growth.lastHeight", {
          measurement: formatMeasurement(t, latestMeasurement, today),
        })
      : t("growth.heightHint");

  return (
    <FormScreen
      title={t(entry ? "growth.editTitle" : "growth.addTitle")}
      form={form}
      onSave={saveEntry}
    >
      <PhotoField uri={photoUri} onChange={setPhotoUri} />
      <TextField
        control={form.control}
        name="heightCm"
        label={t("growth.height")}
        hint={heightHint}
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
