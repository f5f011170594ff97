import { parseApiUrl } from "./config";

test("a release build accepts an HTTPS URL", () => {
  expect(parseApiUrl("https://api.test", true)).toBe("https://api.test");
});

test("a release build refuses an HTTP URL", () => {
  expect(() => parseApiUrl("http://api.test", true)).toThrow("must use HTTPS");
});

test("a development build accepts an HTTP URL", () => {
  expect(parseApiUrl("http://127.0.0.1:4000", false)).toBe("http://127.0.0.1:4000");
});

test.each([undefined, "", "api.test", "https://"])("the value %j is refused", (value) => {
  expect(() => parseApiUrl(value, false)).toThrow("EXPO_PUBLIC_API_URL must be");
});
