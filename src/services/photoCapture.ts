import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import { compressPhoto } from "./compressPhoto";
import { waitForModalDismissal } from "./modalDismissal";
import type { PhotoCaptureService } from "./types";

function getAssetUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const phonePhotoCapture: PhotoCaptureService = {
  async getCameraPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },
  async requestCameraPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? "granted" : "denied";
  },
  async isGalleryDenied() {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === ImagePicker.PermissionStatus.DENIED;
  },
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The iOS picker resolves while it is still closing.
    await waitForModalDismissal();
    return getAssetUris(result);
  },
  async recoverPickedPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? getAssetUris(result) : [];
  },
  compressPhoto,
  readPhoto: async ({ uri }) => ({ base64: await new File(uri).base64() }),
};
