import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence } from "firebase/auth";
import { Linking, Share } from "react-native";

import { NativeDateTimePicker } from "@/components/ui/NativeDateTimePicker";
import { deleteCachedFiles, shareJsonFile } from "@/services/cachedFiles";
import { phoneLayoutDirection } from "@/services/layoutDirection";
import { phoneLocation } from "@/services/location";
import { waitForModalDismissal } from "@/services/modalDismissal";
import { phonePhotoCapture } from "@/services/photoCapture";
import { phonePhotoFiles } from "@/services/photoFiles";
import { createNotifeePushService } from "@/services/push";
import type { DeviceServices } from "@/services/types";

export function createPhoneAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}

export function createPhoneServices(): DeviceServices {
  return {
    layoutDirection: phoneLayoutDirection,
    location: phoneLocation,
    photoCapture: phonePhotoCapture,
    photoFiles: phonePhotoFiles,
    push: createNotifeePushService(),
    openSettings: () => Linking.openSettings(),
    shareText: (message) => Share.share({ message }),
    shareJsonFile,
    deleteCachedFiles,
    waitForModalDismissal,
    DateTimePicker: NativeDateTimePicker,
  };
}
