/** In the symptom picker's display order. `roots` includes the soil. */
export const PLANT_PARTS = [
  "leaves",
  "stem",
  "flowers",
  "fruit",
  "roots",
  "wholePlant",
] as const;
export type PlantPart = (typeof PLANT_PARTS)[number];

/** In display order. Each is distinct enough to be shown as one picture. */
export const SYMPTOMS = [
  "yellowing",
  "yellowBetweenVeins",
  "brownEdges",
  "darkSpots",
  "palePatches",
  "speckling",
  "wilting",
  "distortion",
  "dropping",
  "holes",
  "trails",
  "whitePowder",
  "fuzz",
  "insects",
  "webbing",
  "stickiness",
  "bumps",
  "rot",
  "cracks",
  "weakGrowth",
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

/** The parts for which the picker offers each symptom. */
export const SYMPTOM_PARTS: Record<Symptom, readonly PlantPart[]> = {
  yellowing: ["leaves", "wholePlant"],
  yellowBetweenVeins: ["leaves"],
  brownEdges: ["leaves", "flowers"],
  darkSpots: ["leaves", "stem", "fruit"],
  palePatches: ["leaves", "fruit"],
  speckling: ["leaves", "flowers"],
  wilting: ["leaves", "wholePlant"],
  distortion: ["leaves", "flowers", "fruit"],
  dropping: ["leaves", "flowers", "fruit"],
  holes: ["leaves", "stem", "flowers", "fruit"],
  trails: ["leaves"],
  whitePowder: ["leaves", "stem", "roots"],
  fuzz: ["leaves", "stem", "flowers", "fruit", "roots"],
  insects: ["leaves", "stem", "flowers", "fruit", "roots", "wholePlant"],
  webbing: ["leaves", "fruit"],
  stickiness: ["leaves", "stem"],
  bumps: ["leaves", "stem", "roots"],
  rot: ["leaves", "stem", "fruit", "roots"],
  cracks: ["stem", "fruit"],
  weakGrowth: ["stem", "wholePlant"],
};

export const SOIL_STATES = ["dry", "moist", "soggy"] as const;
export type SoilState = (typeof SOIL_STATES)[number];
