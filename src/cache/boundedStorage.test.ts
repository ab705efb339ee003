import AsyncStorage from "@react-native-async-storage/async-storage";
import { createBoundedStorage } from "./boundedStorage";

const LIMITS = { keyPrefix: "cache-", maxEntryLength: 5, maxTotalLength: 8 };

describe("createBoundedStorage", () => {
  it("evicts the least recently written entry past maxTotalLength", async () => {
    const storage = createBoundedStorage(LIMITS);

    for (const key of ["cache-a", "cache-b", "cache-a", "cache-c"])
      await storage.setItem(key, "1234");

    expect(await AsyncStorage.getAllKeys()).toEqual(["cache-a", "cache-c"]);
  });

  it("counts the entries of an earlier launch", async () => {
    await createBoundedStorage(LIMITS).setItem("cache-a", "12345");

    await createBoundedStorage(LIMITS).setItem("cache-b", "12345");

    expect(await AsyncStorage.getAllKeys()).toEqual(["cache-b"]);
  });

  it("does not store a value longer than maxEntryLength", async () => {
    await createBoundedStorage(LIMITS).setItem("cache-a", "123456");

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("never evicts a key outside keyPrefix", async () => {
    await AsyncStorage.setItem("editQueue", "123456789");

    await createBoundedStorage(LIMITS).setItem("cache-a", "12345");

    expect(await AsyncStorage.getItem("editQueue")).toBe("123456789");
  });
});
