import * as SecureStore from "expo-secure-store";
import { expoTokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  // Only the iOS module defines the accessibility constants.
  AFTER_FIRST_UNLOCK: jest.requireActual("react-native").Platform.select({ ios: 0 }),
  getItemAsync: async () => "stored value",
  setItemAsync: jest.fn(async () => undefined),
}));

describe("expoTokenStorage", () => {
  it("ignores a keychain value from an earlier installation", async () => {
    expect(await expoTokenStorage.read()).toBeNull();
  });

  it("reads the keychain after this installation wrote to it", async () => {
    await expoTokenStorage.write("stored value");

    expect(await expoTokenStorage.read()).toBe("stored value");
  });

  it("keeps the value readable while the phone is locked", async () => {
    await expoTokenStorage.write("value");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "value", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
  });
});
