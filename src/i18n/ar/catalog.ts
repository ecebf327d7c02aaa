import type { catalog as english } from "../en/catalog";
import type { ArabicResource } from "../types";

export const catalog: ArabicResource<typeof english> = {};
