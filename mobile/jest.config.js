const PLATFORMS = ["ios", "android"];

module.exports = {
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/jestSetup.ts"],
  })),
  testTimeout: 30_000,
};
