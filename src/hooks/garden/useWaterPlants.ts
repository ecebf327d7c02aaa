import * as Haptics from "expo-haptics";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { deleteCareLogs, waterPlants } from "@/store/garden/careLogThunks";

import { useLanguage } from "../ui/useLanguage";
import { useUndoableAction } from "../ui/useUndoableAction";
import { useAppDispatch } from "../useAppStore";

/** A second watering of a plant within this time is an accidental tap. */
const REPEAT_INTERVAL_MS = 2000;

/** Returns a stable function that waters plants and offers Undo. */
export function useWaterPlants(): (plants: GardenPlant[]) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const runUndoable = useUndoableAction();
  const savingIds = useRef(new Set<string>());

  return useCallback(
    async (requestedPlants) => {
      const now = clock.getNow();
      const plants = requestedPlants.filter(
        ({ id, lastWatering }) =>
          !savingIds.current.has(id) &&
          Math.abs(now - (lastWatering?.at ?? 0)) >= REPEAT_INTERVAL_MS
      );
      const [firstPlant] = plants;
      if (!firstPlant) return;

      const plantIds = plants.map(({ id }) => id);
      plantIds.forEach((id) => savingIds.current.add(id));
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      await runUndoable({
        applyChange: () => dispatch(waterPlants(plantIds)),
        revertChange: (logIds) => dispatch(deleteCareLogs(logIds)),
        icon: "water",
        message:
          plants.length === 1
            ? t("watering.wateredPlant", {
                name: getPlantName(firstPlant, language),
              })
            : t("watering.wateredPlants", { count: plants.length }),
      });
      plantIds.forEach((id) => savingIds.current.delete(id));
    },
    [clock, dispatch, language, runUndoable, t]
  );
}
