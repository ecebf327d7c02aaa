import type { Container, Language, Space } from "@gharsa/domain";

export interface SampleGrowthEntry {
  ageDays: number;
  heightCm: number;
  /** The photo shows a tomato. */
  hasPhoto?: boolean;
  note?: Record<Language, string>;
}

export interface SamplePlant {
  catalogPlantId: string;
  container: Container;
  /** Days ago, for each watering. */
  wateringAges: number[];
  nickname?: Record<Language, string>;
  harvests?: { ageDays: number; grams: number }[];
  growthEntries?: SampleGrowthEntry[];
  archived?: boolean;
}

interface SampleSpace extends Pick<Space, "type" | "outdoor"> {
  name: Record<Language, string>;
  plants: SamplePlant[];
}

export const SAMPLE_SPACES: SampleSpace[] = [
  {
    name: { en: "Balcony", ar: "الشرفة" },
    type: "balcony",
    outdoor: true,
    plants: [
      { catalogPlantId: "basil", container: "medium", wateringAges: [4, 7] },
      {
        catalogPlantId: "tomato",
        nickname: { en: "Cherry tomato", ar: "طماطم كرزية" },
        container: "medium",
        wateringAges: [2, 5, 8, 11],
        harvests: [
          { ageDays: 2, grams: 420 },
          { ageDays: 9, grams: 850 },
        ],
        growthEntries: [
          {
            ageDays: 45,
            heightCm: 6,
            hasPhoto: true,
            note: { en: "Moved to its own pot", ar: "نقلتها إلى أصيصها" },
          },
          { ageDays: 36, heightCm: 13 },
          { ageDays: 27, heightCm: 26, hasPhoto: true },
          {
            ageDays: 15,
            heightCm: 43,
            note: { en: "First flowers", ar: "ظهرت أولى الأزهار" },
          },
          { ageDays: 7, heightCm: 49 },
          { ageDays: 1, heightCm: 58, hasPhoto: true },
        ],
      },
      {
        catalogPlantId: "arabian-jasmine",
        container: "medium",
        wateringAges: [3, 6],
      },
      { catalogPlantId: "spearmint", container: "large", wateringAges: [1] },
      {
        catalogPlantId: "lavender",
        container: "medium",
        wateringAges: [1, 10],
      },
    ],
  },
  {
    name: { en: "Rooftop", ar: "السطح" },
    type: "rooftop",
    outdoor: true,
    plants: [
      { catalogPlantId: "lemon", container: "large", wateringAges: [1, 12] },
      { catalogPlantId: "molokhia", container: "large", wateringAges: [2] },
      { catalogPlantId: "aloe-vera", container: "small", wateringAges: [3] },
      {
        catalogPlantId: "sunflower",
        container: "large",
        wateringAges: [],
        archived: true,
      },
    ],
  },
  {
    name: { en: "Living room", ar: "غرفة المعيشة" },
    type: "pots",
    outdoor: false,
    plants: [
      { catalogPlantId: "monstera", container: "large", wateringAges: [4] },
      { catalogPlantId: "snake-plant", container: "medium", wateringAges: [4] },
    ],
  },
];
