import type { profile as english } from "../en/profile";
import type { ArabicResource } from "../types";

export const profile: ArabicResource<typeof english> = {};
