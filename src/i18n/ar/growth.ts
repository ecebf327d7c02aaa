import type { growth as english } from "../en/growth";
import type { ArabicResource } from "../types";

export const growth: ArabicResource<typeof english> = {};
