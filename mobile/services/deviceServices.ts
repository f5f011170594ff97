import { randomUUID } from "expo-crypto";

import { createApiClient } from "../api/client";
import { deviceAppState } from "./device/appState";
import { deviceClipboard } from "./device/clipboard";
import { deviceDialogs } from "./device/dialogs";
import { deviceHaptics } from "./device/haptics";
import { deviceNetwork } from "./device/network";
import { deviceSpeech } from "./device/speech";
import { deviceStorage } from "./device/storage";
import type { Services } from "./types";

export function createDeviceServices(apiUrl: string): Services {
  return {
    api: createApiClient({ baseUrl: apiUrl }),
    storage: deviceStorage,
    speech: deviceSpeech,
    clipboard: deviceClipboard,
    network: deviceNetwork,
    appState: deviceAppState,
    dialogs: deviceDialogs,
    haptics: deviceHaptics,
    createId: randomUUID,
  };
}
