import type { NewPlantPhoto } from "@/helpers/assistant/types";
import type { GrowthEntry, PlantFormValues } from "@gharsa/domain";

import { savePhotoChange } from "../garden/photoThunks";
import { buildUserPlant } from "../garden/plantThunks";
import type { AppThunk } from "../types";

/** Commits the plant together with a first growth entry that shows `photo`. */
export function createUserPlantWithPhoto(
  catalogPlantId: string,
  values: PlantFormValues,
  { uri, messageId }: NewPlantPhoto
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const storedCopy = messageId
      ? await services.backend.callFunction("copyAssistantPhoto", { messageId })
      : null;
    const plant = buildUserPlant(services, catalogPlantId, values);
    const entry: GrowthEntry = {
      id: services.createUuid(),
      userPlantId: plant.id,
      at: plant.addedDate,
      addedAt: plant.addedAt,
      heightCm: null,
      note: null,
      photoUrl: storedCopy?.url ?? null,
    };

    await dispatch(
      savePhotoChange(
        { type: "growthEntry", id: entry.id },
        storedCopy ? { kind: "keep" } : { kind: "replace", sourceUri: uri },
        [
          { kind: "create", collection: "plants", record: plant },
          { kind: "create", collection: "growthEntries", record: entry },
        ]
      )
    );
  };
}
