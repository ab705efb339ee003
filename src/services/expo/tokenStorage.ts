import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../tokenStorage";

const SESSION_KEY = "session";

// The iOS keychain survives a reinstall and AsyncStorage does not, so a value without this marker
// belongs to an earlier installation.
const INSTALL_MARKER_KEY = "installMarker";

// Background location updates read the token while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const expoTokenStorage: TokenStorage = {
  async read() {
    const installMarker = await AsyncStorage.getItem(INSTALL_MARKER_KEY);
    return installMarker ? SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS) : null;
  },

  async write(value) {
    await SecureStore.setItemAsync(SESSION_KEY, value, STORE_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "1");
  },

  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS),
};
