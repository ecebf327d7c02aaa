import type { auth as english } from "../en/auth";
import type { ArabicResource } from "../types";

export const auth: ArabicResource<typeof english> = {};
