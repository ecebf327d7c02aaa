import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormScreen } from "@/components/navigation/FormScreen";
import {
  DeleteButton,
  PictureChoice,
  SegmentedControl,
  TextField,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { deleteCareLogs, saveCareLog } from "@/store/garden/careLogThunks";
import {
  CARE_TYPES,
  type CareLog,
  createCareLogFormSchema,
  HARVEST_UNITS,
  MAX_NOTE_LENGTH,
} from "@gharsa/domain";

import { CareTimeField } from "./CareTimeField";
import { styles } from "./styles";

interface CareLogFormProps {
  plantId: string;
  /** Undefined for a new log. */
  careLog: CareLog | undefined;
  onDeleted: () => void;
}

export function CareLogForm({
  plantId,
  careLog,
  onDeleted,
}: CareLogFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(createCareLogFormSchema(clock.getNow)),
    defaultValues: {
      type: careLog?.type ?? "water",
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
      onSave={(values) => dispatch(saveCareLog(plantId, values, careLog))}
    >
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
