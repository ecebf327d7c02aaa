// The app imports `@gharsa/content/catalog` instead: Metro does no tree shaking,
// so this entry would add the assistant's files to its bundle.
export { gardeningTopics, plantProblems } from "./assistantFiles";
export { badges } from "./badges";
export { catalogPlants, CONTENT_VERSION, dailyTips } from "./catalog";
export { type IntentCues, vocabulary, type WordList } from "./vocabulary";
