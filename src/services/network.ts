import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "./types";

export const phoneNetwork: NetworkService = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Both are null while NetInfo is still probing.
      listener(isConnected !== false && isInternetReachable !== false);
    }),
};
