import type { Badge, CatalogPlant, DailyTip } from "@gharsa/domain";

// An editor's `content` is the version that it opened, or null for a new record.
export type EditorMainRoutes = {
  EditorConsole: undefined;
  CatalogPlantEditor: { content: CatalogPlant | null };
  CatalogPlantPreview: { plant: CatalogPlant };
  TipEditor: { content: DailyTip | null };
  BadgeEditor: { content: Badge | null };
};
