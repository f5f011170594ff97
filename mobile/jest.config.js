const PLATFORMS = ["ios", "android"];

module.exports = {
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/jestSetup.ts"],
    // Jest transforms no .mjs file, so it gets the CommonJS build of the icons.
    moduleNameMapper: {
      "^lucide-react-native/icons/(.+)$":
        "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  })),
  testTimeout: 60_000,
};
