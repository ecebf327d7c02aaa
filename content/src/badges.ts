import { badgeSchema } from "@gharsa/domain";

import badgeFile from "../badges.json";

export const badges = badgeSchema.array().parse(badgeFile);
