import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { formatDateNoun } from "@/helpers/calendar/formatDate";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { selectToday } from "@/store/device/deviceSlice";
import { editUserPlant, type PlantFields } from "@/store/garden/plantThunks";
import { addDays, type Space } from "@gharsa/domain";

import { useLanguage } from "../ui/useLanguage";
import { useUndoableAction } from "../ui/useUndoableAction";
import { useAppDispatch, useAppSelector } from "../useAppStore";

interface PlantActions {
  postponeWatering: (dayCount: number) => Promise<void>;
  moveToSpace: (space: Space) => Promise<void>;
  archivePlant: () => Promise<void>;
  restorePlant: () => Promise<void>;
}

/** The one-tap edits of a plant, each with Undo. */
export function usePlantActions(plant: GardenPlant): PlantActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const runUndoable = useUndoableAction();
  const today = useAppSelector(selectToday);
  const name = getPlantName(plant, useLanguage());

  function setField<Field extends keyof PlantFields>(
    field: Field,
    value: PlantFields[Field],
    message: string
  ): Promise<void> {
    return runUndoable({
      applyChange: () => dispatch(editUserPlant(plant.id, { [field]: value })),
      revertChange: () =>
        dispatch(editUserPlant(plant.id, { [field]: plant[field] })),
      message,
    });
  }

  return {
    postponeWatering(dayCount) {
      const untilDate = addDays(today, dayCount);
      const date = formatDateNoun(t, untilDate, today);
      return setField(
        "postponement",
        { at: clock.getNow(), untilDate },
        t("watering.stillWet.confirmation", { name, date })
      );
    },
    moveToSpace: (space) =>
      setField(
        "spaceId",
        space.id,
        t("plant.move.confirmation", { name, space: space.name })
      ),
    archivePlant: () =>
      setField("archived", true, t("plant.archive.confirmation", { name })),
    restorePlant: () =>
      setField(
        "archived",
        false,
        t("plant.restore.confirmation", { name, space: plant.space.name })
      ),
  };
}
