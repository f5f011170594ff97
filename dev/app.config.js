const { expo: appConfig } = require("@akin/mobile/app.json");

// The dev project shares the app's identity and compiler settings, and adds the browser.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
  platforms: [...appConfig.platforms, "web"],
  web: { bundler: "metro", output: "single" },
};
