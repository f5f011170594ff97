import { fileURLToPath } from "node:url";

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
export const EXPO_PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
