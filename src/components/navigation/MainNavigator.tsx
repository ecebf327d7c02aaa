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
import { accountMainScreens } from "./routes/accountScreens";
import { achievementsMainScreens } from "./routes/achievementsScreens";
import { communityMainScreens } from "./routes/communityScreens";
import { editorMainScreens } from "./routes/editorScreens";
import { shopMainScreens } from "./routes/shopScreens";
import { MODAL_OPTIONS, STACK_OPTIONS } from "./screenOptions";
import { MainStack } from "./stacks";

export function MainNavigator(): ReactNode {
  useReminderPress();

  return (
    <MainStack.Navigator screenOptions={STACK_OPTIONS}>
      <MainStack.Screen name="Tabs" component={BottomTabsNavigator} />
      <MainStack.Screen name="Profile" component={ProfileScreen} />
      <MainStack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <MainStack.Screen
        name="GrowthPhotoViewer"
        component={GrowthPhotoViewerScreen}
        options={{ animation: "fade" }}
      />
      <MainStack.Group screenOptions={MODAL_OPTIONS}>
        <MainStack.Screen name="NameEditor" component={NameEditorScreen} />
        <MainStack.Screen
          name="LocationEditor"
          component={LocationEditorScreen}
        />
        <MainStack.Screen name="SpaceEditor" component={SpaceEditorScreen} />
        <MainStack.Screen name="AddPlant" component={AddPlantNavigator} />
        <MainStack.Screen name="PlantEditor" component={PlantEditorScreen} />
        <MainStack.Screen
          name="CareLogEditor"
          component={CareLogEditorScreen}
        />
        <MainStack.Screen
          name="GrowthEntryEditor"
          component={GrowthEntryEditorScreen}
        />
        <MainStack.Screen name="GoingAway" component={GoingAwayScreen} />
      </MainStack.Group>
      {accountMainScreens}
      {achievementsMainScreens}
      {communityMainScreens}
      {editorMainScreens}
      {shopMainScreens}
    </MainStack.Navigator>
  );
}
