import type { GardenMutation, PhotoTarget } from "@/helpers/database";

import type { AppThunk } from "../types";

export type PhotoChange =
  | { kind: "keep" }
  | { kind: "remove" }
  | { kind: "replace"; sourceUri: string };

/** Commits `change` to the photo of `target` together with `recordMutations`. */
export function savePhotoChange(
  target: PhotoTarget,
  change: PhotoChange,
  recordMutations: GardenMutation[] = []
): AppThunk {
  return async (_dispatch, _getState, { saveMutations, services }) => {
    if (change.kind === "keep") return saveMutations(recordMutations);

    const fileName =
      change.kind === "replace"
        ? await services.photoFiles.saveFile(change.sourceUri)
        : null;
    try {
      await saveMutations([
        ...recordMutations,
        { kind: "setPhoto", target, fileName },
      ]);
    } catch (error) {
      // The queue deletes only the files that a committed row names.
      if (fileName) await services.photoFiles.deleteFile(fileName);
      throw error;
    }
  };
}
