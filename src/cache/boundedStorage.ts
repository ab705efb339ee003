import AsyncStorage from "@react-native-async-storage/async-storage";

interface StorageLimits {
  keyPrefix: string;
  maxEntryLength: number;
  maxTotalLength: number;
}

/** AsyncStorage for the keys under `keyPrefix`, evicting the least recently written past a limit. */
export function createBoundedStorage({ keyPrefix, maxEntryLength, maxTotalLength }: StorageLimits) {
  let loadedLengths: Promise<Map<string, number>> | undefined;

  async function readEntries(): Promise<[key: string, value: string][]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? ""]);
  }

  async function readLengths(): Promise<Map<string, number>> {
    return new Map((await readEntries()).map(([key, value]) => [key, value.length]));
  }

  /** The map's insertion order is the eviction order. */
  function getLengthsByKey(): Promise<Map<string, number>> {
    loadedLengths ??= readLengths();
    return loadedLengths;
  }

  async function removeItems(shouldRemove: (key: string) => boolean): Promise<void> {
    const lengthsByKey = await getLengthsByKey();
    const keys = [...lengthsByKey.keys()].filter(shouldRemove);
    for (const key of keys) lengthsByKey.delete(key);
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  }

  function removeItem(key: string): Promise<void> {
    return removeItems((storedKey) => storedKey === key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > maxEntryLength) return removeItem(key);

    const lengthsByKey = await getLengthsByKey();
    lengthsByKey.delete(key);
    lengthsByKey.set(key, value.length);

    const evictedKeys = new Set<string>();
    let totalLength = 0;
    for (const [storedKey, length] of [...lengthsByKey].reverse()) {
      totalLength += length;
      if (totalLength > maxTotalLength) evictedKeys.add(storedKey);
    }
    await Promise.all([
      removeItems((storedKey) => evictedKeys.has(storedKey)),
      AsyncStorage.setItem(key, value),
    ]);
  }

  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    setItem,
    removeItem,
    entries: readEntries,
  };
}
