import {
  placePart,
  repeatPart,
} from "../../../scripts/illustrations/drawing/svg";
import { DAISIES } from "../../../scripts/illustrations/parts/daisies";
import { HANGING_VEGETABLES } from "../../../scripts/illustrations/parts/vegetables";
import { drawPottedPlant, drawSeedPacket } from "../drawProductPictures";

import type { SampleProduct } from "./types";

export const SAMPLE_SEEDS: SampleProduct[] = [
  {
    catalogPlantId: "tomato",
    nameEn: "Tomato seeds",
    nameAr: "بذور طماطم",
    descriptionEn:
      "About 40 seeds of a compact variety that fruits well in a 30 cm pot.",
    descriptionAr: "نحو 40 بذرة من صنف قصير يثمر جيدًا في أصيص قطره 30 سم.",
    priceMinor: 3500,
    initialStock: 120,
    crop: repeatPart(HANGING_VEGETABLES.tomatoes, [
      { x: 10, y: -3, scale: 1.1 },
      { x: -7, y: -14, scale: 1.6 },
    ]),
  },
  {
    catalogPlantId: "basil",
    nameEn: "Basil seeds",
    nameAr: "بذور ريحان",
    descriptionEn:
      "About 200 seeds. Sow thinly in warm soil and pick within six weeks.",
    descriptionAr:
      "نحو 200 بذرة. ازرعها متباعدة في تربة دافئة وابدأ القطف خلال ستة أسابيع.",
    priceMinor: 2500,
    initialStock: 90,
  },
  {
    catalogPlantId: "sunflower",
    nameEn: "Sunflower seeds",
    nameAr: "بذور دوار الشمس",
    descriptionEn: "25 seeds of a knee-high sunflower for a sunny balcony.",
    descriptionAr: "25 بذرة من صنف قصير يناسب الشرفة المشمسة.",
    priceMinor: 3000,
    initialStock: 64,
    crop: placePart(DAISIES.sunflower, { scale: 2 }),
  },
  {
    catalogPlantId: "cucumber",
    nameEn: "Cucumber seeds",
    nameAr: "بذور خيار",
    descriptionEn: "20 seeds of a small, crisp cucumber. Give it a trellis.",
    descriptionAr: "20 بذرة لخيار صغير مقرمش. يحتاج إلى دعامة يتسلقها.",
    priceMinor: 3500,
    initialStock: 48,
    crop: placePart(HANGING_VEGETABLES.cucumber, {
      x: 10,
      y: -18,
      angle: 30,
      scale: 1.7,
    }),
  },
  {
    catalogPlantId: "sweet-pepper",
    nameEn: "Sweet pepper seeds",
    nameAr: "بذور فلفل حلو",
    descriptionEn: "30 seeds. The fruit ripens from green to red.",
    descriptionAr: "30 بذرة. تتحول الثمار من الأخضر إلى الأحمر عند النضج.",
    priceMinor: 4000,
    initialStock: 4,
  },
  {
    catalogPlantId: "molokhia",
    nameEn: "Molokhia seeds",
    nameAr: "بذور ملوخية",
    descriptionEn: "Enough for two window boxes, and for cutting all summer.",
    descriptionAr: "تكفي لحوضين، وتُحشّ طوال الصيف.",
    priceMinor: 2000,
    initialStock: 150,
  },
  {
    catalogPlantId: "rocket",
    nameEn: "Rocket seeds",
    nameAr: "بذور جرجير",
    descriptionEn:
      "Peppery leaves in four weeks. Sow a little every fortnight.",
    descriptionAr: "أوراق لاذعة خلال أربعة أسابيع. ازرع قليلًا كل أسبوعين.",
    priceMinor: 2000,
    initialStock: 110,
  },
  {
    catalogPlantId: "eggplant",
    nameEn: "Eggplant seeds",
    nameAr: "بذور باذنجان",
    descriptionEn: "30 seeds of a glossy, heat-loving variety.",
    descriptionAr: "30 بذرة من صنف لامع يحب الحرارة.",
    priceMinor: 3500,
    initialStock: 0,
    crop: placePart(HANGING_VEGETABLES.eggplant, { y: -20, scale: 1.5 }),
  },
  {
    catalogPlantId: "parsley",
    nameEn: "Parsley seeds",
    nameAr: "بذور بقدونس",
    descriptionEn:
      "Flat-leaved parsley. Soak the seeds overnight before sowing.",
    descriptionAr: "بقدونس عريض الأوراق. انقع البذور ليلة قبل الزراعة.",
    priceMinor: 2000,
    initialStock: 75,
  },
  {
    catalogPlantId: "chamomile",
    nameEn: "Chamomile seeds",
    nameAr: "بذور بابونج",
    descriptionEn: "Small white flowers to dry for tea. Sow on the surface.",
    descriptionAr: "أزهار بيضاء صغيرة تُجفف للشاي. انثر البذور على سطح التربة.",
    priceMinor: 2800,
    initialStock: 36,
  },
].map(({ crop, ...fields }) => ({
  ...fields,
  id: `${fields.catalogPlantId}-seeds`,
  category: "seeds",
  drawPictures: () => [
    drawSeedPacket(fields.catalogPlantId, crop),
    drawPottedPlant(fields.catalogPlantId),
  ],
}));
