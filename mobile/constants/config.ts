/** Validates the backend's base URL. A release build accepts only HTTPS. */
export function parseApiUrl(value: string | undefined, isRelease: boolean): string {
  if (value === undefined || !/^https?:\/\/[^/\s]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http:// or https:// URL, received "${value}"`);
  }
  if (isRelease && !value.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, received "${value}"`);
  }
  return value;
}

export function getApiUrl(): string {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__);
}
