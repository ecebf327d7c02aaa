import type { ReactNode } from "react";

import { CatalogScreen } from "@/screens/catalog/Catalog";
import { CatalogPlantScreen } from "@/screens/catalog/CatalogPlant";
import { ArchivedPlantsScreen } from "@/screens/garden/ArchivedPlants";
import { GardenScreen } from "@/screens/garden/Garden";
import { PlantDetailScreen } from "@/screens/garden/PlantDetail";

import { achievementsTabScreens } from "./routes/achievementsScreens";
import { assistantTabScreens } from "./routes/assistantScreens";
import { communityTabScreens } from "./routes/communityScreens";
import { shopTabScreens } from "./routes/shopScreens";
import { STACK_OPTIONS } from "./screenOptions";
import { TabStack } from "./stacks";
import type { TabStackRoutes } from "./types";

interface TabStackNavigatorProps {
  initialRouteName: keyof TabStackRoutes;
}

/**
 * Each tab mounts its own stack of these screens, so a link between areas
 * stays in the tab that it was followed from.
 */
export function TabStackNavigator({
  initialRouteName,
}: TabStackNavigatorProps): ReactNode {
  return (
    <TabStack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={STACK_OPTIONS}
    >
      <TabStack.Screen name="Garden" component={GardenScreen} />
      <TabStack.Screen name="PlantDetail" component={PlantDetailScreen} />
      <TabStack.Screen name="ArchivedPlants" component={ArchivedPlantsScreen} />
      <TabStack.Screen name="Catalog" component={CatalogScreen} />
      <TabStack.Screen name="CatalogPlant" component={CatalogPlantScreen} />
      {achievementsTabScreens}
      {assistantTabScreens}
      {communityTabScreens}
      {shopTabScreens}
    </TabStack.Navigator>
  );
}
