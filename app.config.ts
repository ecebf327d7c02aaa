import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.gharsa.mobile";
const BRAND_COLOR = "#1B5E3F";
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 2;

/** Expo's template and the libraries' manifests would add these. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NOTIFICATION_POLICY",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Gharsa",
  slug: "gharsa",
  scheme: "gharsa",
  version: "0.2.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/app/icon.png",
  locales: { ar: "./src/i18n/native/ar.json", en: "./src/i18n/native/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would hold the refresh token and replay a stale outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/app/adaptive-icon.png",
      monochromeImage: "./assets/app/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "expo-font",
    "expo-sqlite",
    [
      "expo-build-properties",
      // Notifee's core library is in its package, not in a public repository.
      {
        android: {
          extraMavenRepos: [
            "../../node_modules/@notifee/react-native/android/libs",
          ],
        },
      },
    ],
    // `supportsRTL` or `forcesRTL` would reset the direction at each iOS start.
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Gharsa uses your approximate location to time watering by your local weather.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but expo-location links Core Motion, and App Store
        // Connect rejects a binary that does so without a text (ITMS-90683).
        motionUsagePermission: "Gharsa does not read your motion activity.",
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Gharsa uses the camera to photograph your plants.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Gharsa uses only the photos that you choose.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/app/splash-icon.png",
        imageWidth: 180,
        backgroundColor: "#F8F5EC",
        dark: { backgroundColor: "#0F1713" },
      },
    ],
    "./plugins/withArabicTextWidth",
    "./plugins/withDataExtractionRules",
    [
      "./plugins/withNotificationIcon",
      { source: "./assets/app/notification-icon.png" },
    ],
  ],
};

export default config;
