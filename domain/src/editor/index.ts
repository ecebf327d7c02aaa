export * from "./callables";
export {
  MAX_LINKED_PLANTS,
  MAX_PHOTO_CREDIT_LENGTH,
  MAX_PLANT_PHOTOS,
  MAX_PLANT_SYNONYMS,
} from "./contentSchemas";
export * from "./formInputs";
export * from "./formSchemas";
export * from "./plantPairs";
