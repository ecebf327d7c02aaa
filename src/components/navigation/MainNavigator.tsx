import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { useReminderPress } from "@/hooks/garden/useReminderPress";
import { CareLogEditorScreen } from "@/screens/garden/CareLogEditor";
import { GoingAwayScreen } from "@/screens/garden/GoingAway";
import { GrowthEntryEditorScreen } from "@/screens/garden/GrowthEntryEditor";
import { GrowthPhotoViewerScreen } from "@/screens/garden/GrowthPhotoViewer";
import { PlantEditorScreen } from "@/screens/garden/PlantEditor";
import { SpaceEditorScreen } from "@/screens/garden/SpaceEditor";
import { LocationEditorScreen } from "@/screens/profile/LocationEditor";
import { NameEditorScreen } from "@/screens/profile/NameEditor";
import { ProfileScreen } from "@/screens/profile/Profile";
import { SyncStatusScreen } from "@/screens/profile/SyncStatus";

import { AddPlantNavigator } from "./AddPlantNavigator";
import { BottomTabsNavigator } from "./BottomTabsNavigator";
import { MODAL_OPTIONS, STACK_OPTIONS } from "./screenOptions";
import type { MainRoutes } from "./types";

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator(): ReactNode {
  useReminderPress();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={BottomTabsNavigator} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen
        name="GrowthPhotoViewer"
        component={GrowthPhotoViewerScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="NameEditor" component={NameEditorScreen} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="SpaceEditor" component={SpaceEditorScreen} />
        <Stack.Screen name="AddPlant" component={AddPlantNavigator} />
        <Stack.Screen name="PlantEditor" component={PlantEditorScreen} />
        <Stack.Screen name="CareLogEditor" component={CareLogEditorScreen} />
        <Stack.Screen
          name="GrowthEntryEditor"
          component={GrowthEntryEditorScreen}
        />
        <Stack.Screen name="GoingAway" component={GoingAwayScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
