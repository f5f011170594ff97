import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../../storage/keyValueStorage";

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async removeItems(keys) {
    // The caches pass an empty list on most calls, which needs no round trip to native code.
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
