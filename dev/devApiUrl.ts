import { Platform } from "react-native";

import { API_URL_META_NAME } from "./preview/apiUrlMeta";

const DEFAULT_API_PORT = "4000";

function getServedApiUrl(): string | undefined {
  if (Platform.OS !== "web") {
    return undefined;
  }
  return document.querySelector<HTMLMetaElement>(`meta[name="${API_URL_META_NAME}"]`)?.content;
}

/**
 * Defaults to the API on the host that served the bundle. In development, Expo sets
 * `window.location` to the dev server's address on a phone too.
 */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT;
  return (
    getServedApiUrl() ||
    process.env.EXPO_PUBLIC_API_URL ||
    `http://${window.location.hostname}:${port}`
  );
}
