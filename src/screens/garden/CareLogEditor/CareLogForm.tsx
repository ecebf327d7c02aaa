import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantSummaryRow } from "@/components/garden/PlantSummaryRow";
import { FormScreen } from "@/components/navigation/FormScreen";
import {
  Card,
  DeleteButton,
  PictureChoice,
  SegmentedControl,
  TextField,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { formatDatePhrase } from "@/helpers/calendar/formatDate";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { deleteCareLogs, saveCareLog } from "@/store/garden/careLogThunks";
import {
  CARE_TYPES,
  type CareLog,
  type CareType,
  createCareLogFormSchema,
  HARVEST_UNITS,
  MAX_NOTE_LENGTH,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { CareTimeField } from "./CareTimeField";
import { styles } from "./styles";

interface CareLogFormProps {
  plant: GardenPlant;
  /** Undefined for a new log. */
  careLog: CareLog | undefined;
  initialType: CareType;
  onDeleted: () => void;
}

export function CareLogForm({
  plant,
  careLog,
  initialType,
  onDeleted,
}: CareLogFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const lastWateredDate = plant.lastWatering?.date ?? plant.initialWateredDate;
  const form = useForm({
    resolver: zodResolver(createCareLogFormSchema(clock.getNow)),
    defaultValues: {
      type: initialType,
      at: careLog?.at ?? clock.getNow(),
      quantity: String(careLog?.quantity ?? ""),
      unit: careLog?.unit ?? "g",
      note: careLog?.note ?? "",
    },
  });
  const { control } = form;
  const { field: type } = useController({ control, name: "type" });
  const { field: unit } = useController({ control, name: "unit" });

  return (
    <FormScreen
      title={t(careLog ? "care.editTitle" : "care.log")}
      form={form}
      onSave={(values) => dispatch(saveCareLog(plant.id, values, careLog))}
    >
      <Card isList>
        <PlantSummaryRow
          plant={plant}
          subtitle={
            lastWateredDate
              ? t("care.lastWatered", {
                  when: formatDatePhrase(t, lastWateredDate, today),
                })
              : undefined
          }
        />
      </Card>
      <PictureChoice
        label={t("care.type")}
        options={CARE_TYPES.map((value) => ({
          value,
          label: t(`care.types.${value}`),
          artwork: `care-${value}`,
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      {type.value === "harvest" && (
        <View style={styles.harvest}>
          <TextField
            control={control}
            name="quantity"
            label={t("care.quantity")}
            inputMode="decimal"
          />
          <SegmentedControl
            options={HARVEST_UNITS.map((value) => ({
              value,
              label: t(`care.units.${value}`),
            }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </View>
      )}
      <CareTimeField control={control} />
      <TextField
        control={control}
        name="note"
        label={t("care.note")}
        placeholder={t(`care.notePrompts.${type.value}`)}
        isOptional
        multiline
        lengthLimit={MAX_NOTE_LENGTH}
      />
      {careLog && (
        <DeleteButton
          label={t("care.delete.action")}
          confirmationTitle={t("care.delete.title")}
          confirmationMessage={t("care.delete.message")}
          onDelete={() =>
            dispatch(deleteCareLogs([careLog.id])).then(onDeleted)
          }
        />
      )}
    </FormScreen>
  );
}
