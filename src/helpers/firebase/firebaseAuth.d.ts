import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// Metro resolves the React Native build, whose typings `firebase` does not expose.
declare module "firebase/auth" {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage
  ): Persistence;
}
