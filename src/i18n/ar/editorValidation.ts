import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import {
  catalogPlantSchema,
  MAX_BADGE_THRESHOLD,
  MAX_PLANT_NAME_LENGTH,
  MAX_PLANT_SYNONYMS,
} from "@gharsa/domain";

const {
  baseWaterDays,
  daysToHarvest,
  maxTempC,
  minPotLitres,
  minTempC,
  spacingCm,
} = catalogPlantSchema.shape;

export const editorValidation = {
  contentRequired: "املأ هذا الحقل.",
  contentTooLong: "النص طويل. اختصره إلى الحد المبيّن أعلاه.",
  synonymsTooLong: `الحد الأقصى ${MAX_PLANT_SYNONYMS} اسمًا بينها فواصل، و${MAX_PLANT_NAME_LENGTH} حرفًا لكل اسم.`,
  photosTooMany: "الصور أكثر من الحد المسموح. أزل ما لا تحتاج إليه.",
  waterDaysOutOfRange: `اكتب عددًا صحيحًا من ${baseWaterDays.minValue} إلى ${baseWaterDays.maxValue}.`,
  minTempOutOfRange: `اكتب عددًا صحيحًا من ${isolateLeftToRight(String(minTempC.minValue))} إلى ${minTempC.maxValue}.`,
  maxTempOutOfRange: `اكتب عددًا صحيحًا من ${maxTempC.minValue} إلى ${maxTempC.maxValue}.`,
  temperatureRangeReversed: "يجب أن تزيد على أدنى درجة حرارة.",
  potSizeOutOfRange: `اكتب عددًا أكبر من 0 ولا يتجاوز ${minPotLitres.maxValue}.`,
  spacingOutOfRange: `اكتب عددًا صحيحًا من 1 إلى ${spacingCm.maxValue}.`,
  harvestDaysOutOfRange: `اكتب عددًا صحيحًا من 1 إلى ${daysToHarvest.unwrap().maxValue}، أو اترك الحقل فارغًا.`,
  thresholdOutOfRange: `اكتب عددًا صحيحًا من 1 إلى ${MAX_BADGE_THRESHOLD}.`,
};
