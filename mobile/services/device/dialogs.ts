import { Alert } from "react-native";

import type { DialogService } from "../types";

export const deviceDialogs: DialogService = {
  confirm: ({ title, message, confirmLabel, cancelLabel = "Cancel" }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) }
      );
    }),
};
