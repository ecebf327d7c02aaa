import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { formatDatePhrase } from "@/helpers/calendar/formatDate";
import {
  computePlantSchedule,
  type GardenPlant,
} from "@/helpers/garden/gardenPlant";
import type { PlantFormControl } from "@/hooks/garden/usePlantForm";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { selectSpace } from "@/store/garden/gardenSlice";
import { selectWeatherDays } from "@/store/weather/weatherSelectors";
import { getLaterDate } from "@gharsa/domain";

interface SchedulePreviewProps {
  control: PlantFormControl;
  /** The inputs of the schedule that the form does not edit. */
  plant: Pick<
    GardenPlant,
    "catalogPlant" | "addedDate" | "lastWatering" | "postponement"
  >;
}

/** The schedule that saving the form would give. */
export function SchedulePreview({
  control,
  plant,
}: SchedulePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [spaceId, container, initialWateredDate, baseWaterDaysOverride] =
    useWatch({
      control,
      name: [
        "spaceId",
        "container",
        "initialWateredDate",
        "baseWaterDaysOverride",
      ],
    });
  const space = useAppSelector((state) => selectSpace(state, spaceId));
  const weatherDays = useAppSelector(selectWeatherDays);
  const today = useAppSelector(selectToday);
  if (!space) return null;

  const { intervalDays, dueDate } = computePlantSchedule(
    { ...plant, space, container, initialWateredDate, baseWaterDaysOverride },
    weatherDays,
    today
  );

  return (
    <Notice
      tone="water"
      icon="water"
      message={t("watering.preview", {
        interval: t("watering.every", { count: intervalDays }),
        when: formatDatePhrase(t, getLaterDate(dueDate, today), today),
      })}
    />
  );
}
