import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import type { LayoutDirectionService } from "./types";

/** The direction last reloaded for. It prevents a loop if the reload fails. */
const RELOAD_GUARD_KEY = "layoutDirectionReload";

export const phoneLayoutDirection: LayoutDirectionService = {
  swapsLeftAndRight: true,
  getDirection: () => (I18nManager.isRTL ? "rtl" : "ltr"),

  async setDirection(direction) {
    const isRtl = direction === "rtl";
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);

    if (I18nManager.isRTL === isRtl) {
      await AsyncStorage.removeItem(RELOAD_GUARD_KEY);
    } else if ((await AsyncStorage.getItem(RELOAD_GUARD_KEY)) !== direction) {
      await AsyncStorage.setItem(RELOAD_GUARD_KEY, direction);
      await reloadAppAsync();
    }
  },
};
