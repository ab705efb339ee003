import type { TokenStorage } from "../../src/services/tokenStorage";
import { SESSION_STORAGE_KEY } from "../storageKeys";

export const browserTokenStorage: TokenStorage = {
  read: () => Promise.resolve(sessionStorage.getItem(SESSION_STORAGE_KEY)),

  write(value) {
    sessionStorage.setItem(SESSION_STORAGE_KEY, value);
    return Promise.resolve();
  },

  clear() {
    sessionStorage.removeItem(SESSION_STORAGE_KEY);
    return Promise.resolve();
  },
};
