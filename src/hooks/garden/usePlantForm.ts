import { type Control, useForm, type UseFormReturn } from "react-hook-form";

import { selectToday } from "@/store/device/deviceSlice";
import {
  createPlantFormSchema,
  type PlantFormInput,
  type PlantFormValues,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { useAppSelector } from "../useAppStore";

export type PlantFormControl = Control<
  PlantFormInput,
  unknown,
  PlantFormValues
>;

export function usePlantForm({
  nickname,
  spaceId,
  container,
  plantedAt,
  initialWateredDate,
  baseWaterDaysOverride,
}: PlantFormValues): UseFormReturn<PlantFormInput, unknown, PlantFormValues> {
  const today = useAppSelector(selectToday);

  return useForm({
    resolver: zodResolver(createPlantFormSchema(today)),
    defaultValues: {
      nickname: nickname ?? "",
      spaceId,
      container,
      plantedAt,
      initialWateredDate,
      baseWaterDaysOverride,
    },
  });
}
