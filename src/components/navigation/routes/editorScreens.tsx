import { RoleGate } from "@/components/staff/RoleGate";
import { BadgeEditorScreen } from "@/screens/staff/BadgeEditor";
import { CatalogPlantEditorScreen } from "@/screens/staff/CatalogPlantEditor";
import { CatalogPlantPreviewScreen } from "@/screens/staff/CatalogPlantPreview";
import { EditorConsoleScreen } from "@/screens/staff/EditorConsole";
import { TipEditorScreen } from "@/screens/staff/TipEditor";

import { MODAL_OPTIONS } from "../screenOptions";
import { MainStack } from "../stacks";

export const editorMainScreens = (
  <MainStack.Group
    screenLayout={({ children }) => (
      <RoleGate requiredRole="editor">{children}</RoleGate>
    )}
  >
    <MainStack.Screen name="EditorConsole" component={EditorConsoleScreen} />
    <MainStack.Group screenOptions={MODAL_OPTIONS}>
      <MainStack.Screen
        name="CatalogPlantEditor"
        component={CatalogPlantEditorScreen}
      />
      <MainStack.Screen
        name="CatalogPlantPreview"
        component={CatalogPlantPreviewScreen}
        options={{ presentation: "fullScreenModal" }}
      />
      <MainStack.Screen name="TipEditor" component={TipEditorScreen} />
      <MainStack.Screen name="BadgeEditor" component={BadgeEditorScreen} />
    </MainStack.Group>
  </MainStack.Group>
);
