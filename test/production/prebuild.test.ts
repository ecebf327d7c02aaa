import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import notifeePackage from "@notifee/react-native/package.json";
import { AndroidConfig } from "expo/config-plugins";
import sharp from "sharp";

import {
  listLibraryPermissions,
  NOTIFEE_MANIFEST,
} from "./listLibraryPermissions";
import { runPrebuild } from "./runPrebuild";

const PREBUILD_TIMEOUT_MS = 180_000;
const IOS_PERMISSION_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const { Manifest, Resources, Styles } = AndroidConfig;
const directory = mkdtempSync(path.join(tmpdir(), "gharsa-prebuild-"));
const resourceDirectory = path.join(directory, "android/app/src/main/res");

beforeAll(() => runPrebuild(directory), PREBUILD_TIMEOUT_MS);
afterAll(() => rmSync(directory, { recursive: true }));

function readProjectFile(...segments: string[]): string {
  return readFileSync(path.resolve(directory, ...segments), "utf8");
}

describe("the Android project", () => {
  let manifest: AndroidConfig.Manifest.AndroidManifest;
  let applicationAttributes: Record<string, string | undefined>;

  beforeAll(async () => {
    manifest = await Manifest.readAndroidManifestAsync(
      path.join(directory, "android/app/src/main/AndroidManifest.xml")
    );
    applicationAttributes = Manifest.getMainApplicationOrThrow(manifest).$;
  });

  it("has the application id", () => {
    expect(readProjectFile("android/app/build.gradle")).toContain(
      "applicationId 'app.gharsa.mobile'"
    );
  });

  it("opens gharsa: links", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(
      "gharsa"
    );
  });

  it("has only the permissions in use once libraries are merged", async () => {
    const permissions = new Set(await listLibraryPermissions());
    for (const { $: attributes } of manifest.manifest["uses-permission"]) {
      const name = attributes["android:name"];
      if (attributes["tools:node"] === "remove") permissions.delete(name);
      else permissions.add(name);
    }

    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ]);
  });

  it("uses the Notifee version whose permissions are listed", () => {
    expect(notifeePackage.version).toBe(NOTIFEE_MANIFEST.version);
  });

  it("supports right-to-left layouts", () => {
    expect(applicationAttributes["android:supportsRtl"]).toBe("true");
  });

  it("disables cloud backups", () => {
    expect(applicationAttributes["android:allowBackup"]).toBe("false");
  });

  it.each([
    ["file", "the garden database"],
    ["database", "the sign-in token"],
    ["sharedpref", "the layout direction"],
  ])("excludes the domain %s, with %s, from device transfers", (domain) => {
    const resource = applicationAttributes["android:dataExtractionRules"];
    const rules = readProjectFile(
      resourceDirectory,
      `${resource.replace("@", "")}.xml`
    );
    const [transferRules] = rules.match(
      /<device-transfer>.*<\/device-transfer>/s
    );

    expect(transferRules).toContain(`<exclude domain="${domain}" path="." />`);
  });

  it("measures text by advances, so that no Arabic word is dropped", async () => {
    const styles = await Resources.readResourcesXMLAsync({
      path: path.join(resourceDirectory, "values/styles.xml"),
    });
    const theme = Styles.getStylesGroupAsObject(styles, { name: "AppTheme" });
    const name = theme["android:textViewStyle"].replace("@style/", "");

    expect(Styles.getStylesGroupAsObject(styles, { name })).toEqual({
      "android:useBoundsForWidth": "false",
    });
  });

  it("has a Maven repository that holds app.notifee:core", () => {
    const [, repositories] = readProjectFile("android/gradle.properties").match(
      /^android\.extraMavenRepos=(.*)$/m
    );
    const [{ url }] = JSON.parse(repositories);

    expect(
      readProjectFile("android/app", url, "app/notifee/core/maven-metadata.xml")
    ).toContain("<artifactId>core</artifactId>");
  });

  it("has a notification icon with transparency, which Android tints", async () => {
    const icon = sharp(
      path.join(resourceDirectory, "drawable-xxxhdpi/notification_icon.png")
    );
    const [, , , alphaChannel] = (await icon.stats()).channels;

    expect(alphaChannel).toMatchObject({ min: 0, max: 255 });
  });

  it.each(["background", "foreground", "monochrome"])(
    "has an adaptive icon with a %s layer",
    (layer) => {
      expect(
        readProjectFile(resourceDirectory, "mipmap-anydpi-v26/ic_launcher.xml")
      ).toContain(`<${layer} `);
    }
  );

  it.each(["values", "values-night"])(
    "has a splash colour in %s",
    (qualifiedDirectory) => {
      expect(
        readProjectFile(resourceDirectory, qualifiedDirectory, "colors.xml")
      ).toContain('name="splashscreen_background"');
    }
  );

  it.each([
    ["en", "Gharsa"],
    ["ar", "غرسة"],
  ])("names the app in %s", (language, name) => {
    expect(
      readProjectFile(resourceDirectory, `values-b+${language}/strings.xml`)
    ).toContain(`<string name="app_name">"${name}"</string>`);
  });
});

describe("the iOS project", () => {
  /** Without the whitespace between tags. */
  let infoPlist: string;

  beforeAll(() => {
    infoPlist = readProjectFile("ios/Gharsa/Info.plist").replace(
      />\s+</g,
      "><"
    );
  });

  function readLocalizedStrings(language: string): string {
    return readProjectFile(
      `ios/Gharsa/Supporting/${language}.lproj/InfoPlist.strings`
    );
  }

  it("has the bundle identifier", () => {
    expect(readProjectFile("ios/Gharsa.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.gharsa\.mobile"?;/
    );
  });

  it("opens gharsa: links", () => {
    expect(infoPlist).toContain(
      "<key>CFBundleURLSchemes</key><array><string>gharsa</string>"
    );
  });

  it("describes only the expected permissions", () => {
    // A build phase of expo-dev-client removes this key from release builds.
    const debugKey = "NSLocalNetworkUsageDescription";

    expect(new Set(infoPlist.match(/NS\w+UsageDescription/g))).toEqual(
      new Set([...IOS_PERMISSION_KEYS, debugKey])
    );
  });

  it.each(IOS_PERMISSION_KEYS)("has its own English text for %s", (key) => {
    expect(infoPlist).toContain(`<key>${key}</key><string>Gharsa `);
  });

  it.each(IOS_PERMISSION_KEYS)("has an Arabic text for %s", (key) => {
    expect(readLocalizedStrings("ar")).toMatch(new RegExp(`${key} = ".*غرسة`));
  });

  it.each([
    ["en", "Gharsa"],
    ["ar", "غرسة"],
  ])("names the app in %s", (language, name) => {
    expect(readLocalizedStrings(language)).toContain(
      `CFBundleDisplayName = "${name}";`
    );
  });

  it("declares both languages", () => {
    expect(infoPlist).toContain(
      "<key>CFBundleLocalizations</key><array><string>en</string><string>ar</string></array>"
    );
  });

  it("has no key that resets the layout direction at launch", () => {
    expect(infoPlist).not.toMatch(/supportsRTL|forcesRTL/);
  });

  it("requests the approximate location", () => {
    expect(infoPlist).toContain(
      "<key>NSLocationDefaultAccuracyReduced</key><true/>"
    );
  });

  it("has no background mode", () => {
    expect(infoPlist).not.toContain("UIBackgroundModes");
  });

  it("keeps AsyncStorage's default, which excludes the token from backups", () => {
    expect(infoPlist).not.toContain("RCTAsyncStorageExcludeFromBackup");
  });
});
