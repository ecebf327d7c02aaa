import type { ReportReason } from "@gharsa/domain";

import type { GardenScene } from "./drawGardenScene";

/** The first is `demo-1`. Posts and comments name a gardener by that number. */
export const DEMO_GARDENER_NAMES = [
  "Nour Adel",
  "ليلى منصور",
  "Omar Haddad",
  "يوسف الحربي",
  "Maya Khoury",
  "مريم السيد",
  "Daniel Reed",
  "خالد بن سالم",
  "Hana Farouk",
  "أمينة التازي",
  "Sami Nasser",
  "Best Seed Deals",
];

export interface SampleComment {
  author: number;
  text: string;
  reports?: ReportReason[];
}

export interface SamplePost {
  author: number;
  ageHours: number;
  caption: string;
  scenes: GardenScene[];
  likeCount: number;
  comments?: SampleComment[];
  isChallengeEntry?: boolean;
  reports?: ReportReason[];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 1,
    ageHours: 2,
    likeCount: 9,
    caption: "Three lemons this year, after two years of nothing but leaves.",
    scenes: [
      ["terrace", "spearmint", "lemon", "tomato", "aloe-vera"],
      ["balcony", "lemon"],
    ],
    comments: [
      { author: 3, text: "Worth the wait! What did you feed it?" },
      { author: 1, text: "Citrus feed once a month, and a bigger pot." },
      { author: 2, text: "ما شاء الله، شجرتي ما زالت أوراقًا فقط!" },
    ],
  },
  {
    author: 2,
    ageHours: 4,
    likeCount: 7,
    isChallengeEntry: true,
    caption: "تفتّح الفل هذا الصباح، ورائحته تملأ الشرفة كلها.",
    scenes: [["balcony", "zonal-geranium", "arabian-jasmine", "lavender"]],
    comments: [
      { author: 6, text: "كم مرة تسقينه في الأسبوع؟" },
      { author: 2, text: "ثلاث مرات في الحر، ومرة واحدة في الشتاء." },
    ],
  },
  {
    author: 3,
    ageHours: 7,
    likeCount: 5,
    caption:
      "The rooftop salad bar is open. Shade cloth after noon made all the difference.",
    scenes: [
      ["rooftop", "lettuce", "tomato", "sweet-pepper", "basil"],
      ["rooftop", "cucumber", "eggplant"],
      ["terrace", "chilli-pepper"],
    ],
    comments: [
      { author: 7, text: "How big are the tomato pots?" },
      {
        author: 12,
        text: "Cheap seeds!!! Message me for prices.",
        reports: ["spam"],
      },
    ],
  },
  {
    author: 12,
    ageHours: 9,
    likeCount: 0,
    caption: "MIRACLE SEEDS grow in ONE DAY. Send your number to order!!!",
    scenes: [["window", "chinese-money-plant"]],
    reports: ["spam", "spam", "other"],
  },
  {
    author: 5,
    ageHours: 12,
    likeCount: 6,
    isChallengeEntry: true,
    caption: "My daughter sowed this sunflower. It is now taller than she is.",
    scenes: [["terrace", "zinnia", "sunflower", "cosmos"]],
    comments: [{ author: 9, text: "A gardener in the making." }],
  },
  {
    author: 4,
    ageHours: 20,
    likeCount: 4,
    caption: "نعناع وحبق للشاي. نصيحة: ازرع كل نوع في أصيص وحده.",
    scenes: [["rooftop", "habak-mint", "spearmint"]],
  },
  {
    author: 7,
    ageHours: 27,
    likeCount: 3,
    caption: "Moved the monstera a metre closer to the window. Two new leaves.",
    scenes: [["window", "pothos", "monstera", "snake-plant"]],
  },
  {
    author: 6,
    ageHours: 33,
    likeCount: 5,
    caption: "أول حبات الفراولة. لم تصل واحدة منها إلى المطبخ!",
    scenes: [["balcony", "strawberry", "parsley"]],
    comments: [{ author: 10, text: "بالهناء والشفاء" }],
  },
  {
    author: 10,
    ageHours: 40,
    likeCount: 4,
    isChallengeEntry: true,
    caption: "الورد الجوري من عُقلة أخذتها من حديقة جدتي.",
    scenes: [["terrace", "damask-rose", "rosemary"]],
  },
  {
    author: 8,
    ageHours: 58,
    likeCount: 3,
    caption: "صباريات تتحمل شمس مسقط، وأسقيها مرة كل أسبوعين.",
    scenes: [
      ["rooftop", "golden-barrel-cactus", "desert-rose", "bunny-ears-cactus"],
    ],
  },
  {
    author: 9,
    ageHours: 76,
    likeCount: 2,
    caption: "A kitchen window is enough for a year of pesto.",
    scenes: [["window", "thyme", "basil", "chives"]],
  },
  {
    author: 11,
    ageHours: 98,
    likeCount: 2,
    caption: "Olive and fig, both from cuttings. Slow, but they are mine.",
    scenes: [["balcony", "olive", "fig"]],
  },
  {
    author: 1,
    ageHours: 125,
    likeCount: 3,
    caption: "Less water, more flowers. Bougainvillea likes being ignored.",
    scenes: [["rooftop", "bougainvillea"]],
  },
  {
    author: 2,
    ageHours: 170,
    likeCount: 2,
    caption: "ركن القراءة صار أجمل بعد هذه النباتات.",
    scenes: [["window", "peace-lily", "fiddle-leaf-fig", "spider-plant"]],
  },
];
