import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { MainRoutes, TabStackRoutes } from "./types";

/** Holds the tabs, and the screens that cover them. */
export const MainStack = createNativeStackNavigator<MainRoutes>();

/** Mounted once in each tab, for the screens that keep the tab bar. */
export const TabStack = createNativeStackNavigator<TabStackRoutes>();
