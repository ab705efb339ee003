import { Linking } from "react-native";
import type { DeviceLinks } from "../links";

export function createExpoLinks(): DeviceLinks {
  // getInitialURL returns the same URL for the life of the process.
  let isInitialUrlRead = false;

  return {
    subscribe(listener) {
      if (!isInitialUrlRead) {
        isInitialUrlRead = true;
        void Linking.getInitialURL().then((url) => {
          if (url) listener(url);
        });
      }
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
