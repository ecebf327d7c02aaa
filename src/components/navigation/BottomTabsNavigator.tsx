import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui";
import { useFooterRegistration } from "@/hooks/ui/useFooterOffset";
import { TAB_BAR_HEIGHT } from "@/theme";

import { TabIcon } from "./TabIcon";
import { TabStackNavigator } from "./TabStackNavigator";
import type { TabRoutes } from "./types";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  {
    area: "garden",
    routeName: "Garden",
    icon: "leaf-outline",
    focusedIcon: "leaf",
  },
  {
    area: "catalog",
    routeName: "Catalog",
    icon: "book-outline",
    focusedIcon: "book",
  },
  {
    area: "assistant",
    routeName: "Assistant",
    icon: "chatbubble-ellipses-outline",
    focusedIcon: "chatbubble-ellipses",
  },
  {
    area: "shop",
    routeName: "Shop",
    icon: "bag-handle-outline",
    focusedIcon: "bag-handle",
  },
  {
    area: "community",
    routeName: "Community",
    icon: "people-outline",
    focusedIcon: "people",
  },
] as const;

export function BottomTabsNavigator(): ReactNode {
  const { t } = useTranslation();
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  useFooterRegistration(tabBarHeight);

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: tabBarHeight },
        tabBarIconStyle: { marginVertical: 2 },
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="micro"
            color={focused ? "primary" : "textSecondary"}
            allowFontScaling={false}
            isCentered
          >
            {children}
          </AppText>
        ),
      }}
    >
      {TABS.map(({ area, routeName, icon, focusedIcon }) => (
        <Tabs.Screen
          key={area}
          name={`${routeName}Tab`}
          options={{
            title: t(`common.tabs.${area}`),
            tabBarAccessibilityLabel: t(`common.tabs.${area}`),
            tabBarIcon: ({ focused }) => (
              <TabIcon
                name={focused ? focusedIcon : icon}
                isFocused={focused}
              />
            ),
          }}
        >
          {() => <TabStackNavigator initialRouteName={routeName} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
