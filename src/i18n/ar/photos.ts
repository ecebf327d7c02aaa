import type { photos as english } from "../en/photos";
import type { ArabicResource } from "../types";

export const photos: ArabicResource<typeof english> = {};
