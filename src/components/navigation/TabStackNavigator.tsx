import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { CatalogScreen } from "@/screens/catalog/Catalog";
import { CatalogPlantScreen } from "@/screens/catalog/CatalogPlant";
import { ArchivedPlantsScreen } from "@/screens/garden/ArchivedPlants";
import { GardenScreen } from "@/screens/garden/Garden";
import { PlantDetailScreen } from "@/screens/garden/PlantDetail";

import { STACK_OPTIONS } from "./screenOptions";
import type { TabStackRoutes } from "./types";

const Stack = createNativeStackNavigator<TabStackRoutes>();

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
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="Garden" component={GardenScreen} />
      <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
      <Stack.Screen name="ArchivedPlants" component={ArchivedPlantsScreen} />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="CatalogPlant" component={CatalogPlantScreen} />
    </Stack.Navigator>
  );
}
