const path = require("node:path");

const { version } = require("./package.json");
const { checkReleaseInputs } = require("./plugins/checkReleaseInputs");

const isRelease = process.env.APP_VARIANT === "production";
const applicationId = isRelease ? "app.palier" : "app.palier.development";
const serverUrl = process.env.PACK_SERVER_URL;

if (isRelease) {
  checkReleaseInputs(serverUrl, path.join(__dirname, "content/dist/french.db"));
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: isRelease ? "Palier" : "Palier Dev",
  slug: "palier",
  scheme: isRelease ? "palier" : "palier-dev",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#9E4F33",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: { serverUrl },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    "expo-image",
    ["expo-dev-client", { addGeneratedScheme: !isRelease }],
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 112,
        backgroundColor: "#EEE9DE",
        dark: { image: "./assets/logo.png", backgroundColor: "#191510" },
      },
    ],
    "./plugins/withAndroidBackupRules",
    "./plugins/withIosBackupExclusion",
  ],
};
