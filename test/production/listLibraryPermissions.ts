import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import lockfile from "../../package-lock.json";

/** Notifee's manifest is inside the AAR in its android/libs directory. */
export const NOTIFEE_MANIFEST = {
  version: "9.1.8",
  permissions: [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_NOTIFICATION_POLICY",
    "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.VIBRATE",
    "android.permission.WAKE_LOCK",
  ],
};

/** The permissions that Gradle merges in from the installed npm packages. */
export async function listLibraryPermissions(): Promise<string[]> {
  const manifests = await Promise.all(
    Object.keys(lockfile.packages)
      .map((packagePath) =>
        path.join(
          __dirname,
          "../..",
          packagePath,
          "android/src/main/AndroidManifest.xml"
        )
      )
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync)
  );
  return [
    ...manifests.flatMap(AndroidConfig.Permissions.getPermissions),
    ...NOTIFEE_MANIFEST.permissions,
  ];
}
