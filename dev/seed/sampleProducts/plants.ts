import { drawPottedPlant } from "../drawProductPictures";

import type { SampleProduct } from "./types";

export const SAMPLE_POTTED_PLANTS: SampleProduct[] = [
  {
    catalogPlantId: "lemon",
    nameEn: "Lemon tree",
    nameAr: "شجرة ليمون",
    descriptionEn:
      "A grafted two-year-old tree, about 80 cm tall, in a 25 cm nursery pot.",
    descriptionAr:
      "شجرة مطعّمة عمرها سنتان وطولها نحو 80 سم، في أصيص قطره 25 سم.",
    priceMinor: 24000,
    initialStock: 60,
  },
  {
    catalogPlantId: "lavender",
    nameEn: "Lavender",
    nameAr: "خزامى",
    descriptionEn:
      "In flower, in a 15 cm pot. It likes full sun and little water.",
    descriptionAr: "نبتة مزهرة في أصيص قطره 15 سم. تحب الشمس وقليلًا من الماء.",
    priceMinor: 8000,
    initialStock: 3,
  },
  {
    catalogPlantId: "snake-plant",
    nameEn: "Snake plant",
    nameAr: "جلد النمر",
    descriptionEn:
      "About 45 cm tall. It copes with a dim room and a missed watering.",
    descriptionAr: "طولها نحو 45 سم. تتحمل الغرفة قليلة الضوء ونسيان الري.",
    priceMinor: 15000,
    initialStock: 0,
  },
  {
    catalogPlantId: "spearmint",
    nameEn: "Mint seedling",
    nameAr: "شتلة نعناع",
    descriptionEn: "A full 12 cm pot, ready for your first glass of tea.",
    descriptionAr: "أصيص ممتلئ قطره 12 سم، جاهز لأول كوب شاي.",
    priceMinor: 3000,
    initialStock: 80,
  },
  {
    catalogPlantId: "arabian-jasmine",
    nameEn: "Arabian jasmine",
    nameAr: "شتلة فل",
    descriptionEn:
      "A bushy plant in bud that scents a balcony on summer evenings.",
    descriptionAr: "نبتة كثيفة ببراعمها، تعطّر الشرفة في أمسيات الصيف.",
    priceMinor: 11000,
    initialStock: 24,
  },
  {
    catalogPlantId: "monstera",
    nameEn: "Monstera",
    nameAr: "مونستيرا",
    descriptionEn: "About 60 cm tall, with its first split leaves.",
    descriptionAr: "طولها نحو 60 سم، وقد ظهرت أولى أوراقها المشقوقة.",
    priceMinor: 42000,
    initialStock: 9,
  },
  {
    catalogPlantId: "aloe-vera",
    nameEn: "Aloe vera",
    nameAr: "ألوفيرا",
    descriptionEn: "A sturdy rosette in a 15 cm pot.",
    descriptionAr: "نبتة قوية في أصيص قطره 15 سم.",
    priceMinor: 7000,
    initialStock: 40,
  },
  {
    catalogPlantId: "tomato",
    nameEn: "Tomato seedling",
    nameAr: "شتلة طماطم",
    descriptionEn: "Staked and already in flower. Move it to a 30 cm pot.",
    descriptionAr: "مزهرة ومثبتة بدعامة. انقلها إلى أصيص قطره 30 سم.",
    priceMinor: 4500,
    initialStock: 30,
  },
  {
    catalogPlantId: "rosemary",
    nameEn: "Rosemary",
    nameAr: "إكليل الجبل",
    descriptionEn: "An upright bush for the kitchen, in a 15 cm pot.",
    descriptionAr: "شجيرة قائمة للمطبخ، في أصيص قطره 15 سم.",
    priceMinor: 6000,
    initialStock: 28,
  },
  {
    catalogPlantId: "olive",
    nameEn: "Olive tree",
    nameAr: "شجرة زيتون",
    descriptionEn:
      "A five-year-old tree, about 150 cm tall, for a rooftop or a yard.",
    descriptionAr: "شجرة عمرها خمس سنوات وطولها نحو 150 سم، للسطح أو الفناء.",
    priceMinor: 125000,
    initialStock: 2,
  },
  {
    catalogPlantId: "pothos",
    nameEn: "Pothos",
    nameAr: "بوتس",
    descriptionEn:
      "Trailing stems of about 40 cm, for a shelf away from direct sun.",
    descriptionAr: "أفرع متدلية طولها نحو 40 سم، لرف بعيد عن الشمس المباشرة.",
    priceMinor: 8500,
    initialStock: 33,
  },
  {
    catalogPlantId: "bougainvillea",
    nameEn: "Bougainvillea",
    nameAr: "جهنمية",
    descriptionEn: "A flowering climber for the hottest wall you have.",
    descriptionAr: "متسلقة مزهرة تناسب أشد الجدران حرارة.",
    priceMinor: 18000,
    initialStock: 14,
  },
  {
    catalogPlantId: "strawberry",
    nameEn: "Strawberry seedling",
    nameAr: "شتلة فراولة",
    descriptionEn: "A rooted runner that fruits in its first spring.",
    descriptionAr: "شتلة مجذّرة تثمر في ربيعها الأول.",
    priceMinor: 4000,
    initialStock: 18,
  },
].map((fields) => ({
  ...fields,
  id: `${fields.catalogPlantId}-plant`,
  category: "plants",
  drawPictures: () => [drawPottedPlant(fields.catalogPlantId)],
}));
