import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { NewPlantScreen } from "@/screens/garden/NewPlant";
import { PlantPickerScreen } from "@/screens/garden/PlantPicker";

import { STACK_OPTIONS } from "./screenOptions";
import type { AddPlantRoutes } from "./types";

const Stack = createNativeStackNavigator<AddPlantRoutes>();

export function AddPlantNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="PlantPicker" component={PlantPickerScreen} />
      <Stack.Screen name="NewPlant" component={NewPlantScreen} />
    </Stack.Navigator>
  );
}
