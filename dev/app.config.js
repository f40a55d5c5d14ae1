const config = require("../app.config");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  ...config,
  platforms: ["ios", "android", "web"],
  icon: "../assets/icon.png",
  web: { name: "Palier", favicon: "../assets/logo.png", lang: "fr" },
  // Native builds start from the project root, against which these paths resolve.
  android: { package: config.android.package },
  plugins: [],
};
