import {
  catalogIdSchema,
  catalogPlantSchema,
  pairReasonSchema,
} from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";

/** One file of `content/plants/`. */
export const plantFileSchema = catalogPlantSchema.omit({
  companions: true,
  antagonists: true,
  pairReasons: true,
  published: true,
});
export type PlantFile = z.infer<typeof plantFileSchema>;

/** One entry of `content/pairs/`. It applies to both of its plants. */
export const plantPairSchema = pairReasonSchema.extend({
  plantIds: z.array(catalogIdSchema).length(2),
  relation: z.enum(["companion", "antagonist"]),
});
export type PlantPair = z.infer<typeof plantPairSchema>;
