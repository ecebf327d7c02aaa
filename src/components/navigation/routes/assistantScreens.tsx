import { AssistantScreen } from "@/screens/assistant/Assistant";

import { TabStack } from "../stacks";

export const assistantTabScreens = (
  <TabStack.Screen name="Assistant" component={AssistantScreen} />
);
