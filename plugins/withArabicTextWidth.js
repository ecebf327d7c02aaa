const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const TEXT_VIEW_STYLE = {
  name: "GharsaTextView",
  parent: "android:Widget.Material.TextView",
};

/**
 * Android 15 lays text out by glyph bounds while React Native measures it by
 * advances, which can drop the last Arabic word of a short label.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withArabicTextWidth(config) {
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

  return withAndroidStyles(config, (stylesConfig) => {
    assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:textViewStyle",
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return stylesConfig;
  });
};
