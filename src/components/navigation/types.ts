import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { NewPlantPhoto } from "@/helpers/assistant/types";
import type { CareLog, CareType } from "@gharsa/domain";

import type { AccountMainRoutes } from "./routes/accountRoutes";
import type {
  AchievementsMainRoutes,
  AchievementsTabRoutes,
} from "./routes/achievementsRoutes";
import type { AssistantTabRoutes } from "./routes/assistantRoutes";
import type {
  CommunityMainRoutes,
  CommunityTabRoutes,
} from "./routes/communityRoutes";
import type { EditorMainRoutes } from "./routes/editorRoutes";
import type { ShopMainRoutes, ShopTabRoutes } from "./routes/shopRoutes";

/** The screens that show above the tab bar. */
export type TabStackRoutes = ShopTabRoutes &
  CommunityTabRoutes &
  AssistantTabRoutes &
  AchievementsTabRoutes & {
    Garden: undefined;
    PlantDetail: { plantId: string };
    ArchivedPlants: undefined;
    Catalog: undefined;
    CatalogPlant: { catalogPlantId: string };
  };

export type TabRoutes = Record<
  "GardenTab" | "CatalogTab" | "AssistantTab" | "ShopTab" | "CommunityTab",
  NavigatorScreenParams<TabStackRoutes> | undefined
>;

export type AddPlantRoutes = {
  PlantPicker: { spaceId?: string; photo?: NewPlantPhoto };
  NewPlant: { catalogPlantId: string; spaceId?: string; photo?: NewPlantPhoto };
};

/** The tabs, and the screens that cover them. */
export type MainRoutes = ShopMainRoutes &
  EditorMainRoutes &
  CommunityMainRoutes &
  AccountMainRoutes &
  AchievementsMainRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Profile: undefined;
    SyncStatus: undefined;
    NameEditor: undefined;
    LocationEditor: undefined;
    SpaceEditor: { spaceId?: string };
    AddPlant: NavigatorScreenParams<AddPlantRoutes>;
    PlantEditor: { plantId: string };
    /** `type` is preselected for a new log. */
    CareLogEditor: { plantId: string; careLog?: CareLog; type?: CareType };
    GrowthEntryEditor: { plantId: string; entryId?: string };
    GrowthPhotoViewer: { plantId: string; entryId: string };
    GoingAway: undefined;
  };

export type MainScreenProps<Name extends keyof MainRoutes> =
  NativeStackScreenProps<MainRoutes, Name>;

export type TabStackScreenProps<Name extends keyof TabStackRoutes> =
  NativeStackScreenProps<TabStackRoutes & MainRoutes, Name>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()`. An action bubbles up to its navigator. */
    interface RootParamList extends MainRoutes, TabStackRoutes {}
  }
}
