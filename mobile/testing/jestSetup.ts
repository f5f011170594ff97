jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// Expo Router's test library installs Reanimated's mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
