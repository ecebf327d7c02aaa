import {
  badgeFormSchema,
  catalogPlantFormSchema,
  editorRequestSchemas,
  getBadgeFormInput,
  getCatalogPlantFormInput,
  getTipFormInput,
  tipFormSchema,
} from "@gharsa/domain";

import { badges } from "./badges";
import { catalogPlants, dailyTips } from "./catalog";

test.each([
  [
    "saveCatalogPlant",
    catalogPlants,
    getCatalogPlantFormInput,
    catalogPlantFormSchema,
  ],
  ["saveDailyTip", dailyTips, getTipFormInput, tipFormSchema],
  ["saveBadge", badges, getBadgeFormInput, badgeFormSchema],
])(
  "bundled content passes through its form and %s unchanged",
  (callableName, records, getFormInput, formSchema) => {
    for (const record of records) {
      const request = editorRequestSchemas[callableName].parse({
        content: { ...formSchema.parse(getFormInput(record)), id: record.id },
        expected: record,
      });

      expect(request.content).toEqual(record);
    }
  }
);
