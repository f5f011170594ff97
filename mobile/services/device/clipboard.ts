import { setStringAsync } from "expo-clipboard";

import type { ClipboardService } from "../types";

export const deviceClipboard: ClipboardService = {
  async copyText(text) {
    if (!(await setStringAsync(text))) {
      throw new Error("setStringAsync returned false: the clipboard was not written");
    }
  },
};
