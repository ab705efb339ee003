import AsyncStorage from "@react-native-async-storage/async-storage";

interface StorageLimits {
  keyPrefix: string;
  maxEntryLength: number;
  maxTotalLength: number;
}

async function readEntries(keyPrefix: string): Promise<[key: string, value: string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? ""]);
}

async function readLengths(keyPrefix: string): Promise<Map<string, number>> {
  return new Map((await readEntries(keyPrefix)).map(([key, value]) => [key, value.length]));
}

/** The earliest inserted keys, without which the rest fit into `maxTotalLength`. */
function listExcessKeys(lengthsByKey: Map<string, number>, maxTotalLength: number): string[] {
  const excessKeys: string[] = [];
  let totalLength = 0;
  for (const [key, length] of [...lengthsByKey].reverse()) {
    totalLength += length;
    if (totalLength > maxTotalLength) excessKeys.push(key);
  }
  return excessKeys;
}

/** AsyncStorage for the keys under `keyPrefix`, evicting the least recently written past a limit. */
export function createBoundedStorage({ keyPrefix, maxEntryLength, maxTotalLength }: StorageLimits) {
  let loadedLengths: Promise<Map<string, number>> | undefined;

  function getLengthsByKey(): Promise<Map<string, number>> {
    loadedLengths ??= readLengths(keyPrefix);
    return loadedLengths;
  }

  async function removeItem(key: string): Promise<void> {
    (await getLengthsByKey()).delete(key);
    await AsyncStorage.removeItem(key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > maxEntryLength) return removeItem(key);

    const lengthsByKey = await getLengthsByKey();
    // Deleted first, so that the key moves to the end of the eviction order.
    lengthsByKey.delete(key);
    lengthsByKey.set(key, value.length);
    const removals = listExcessKeys(lengthsByKey, maxTotalLength).map(removeItem);
    await Promise.all([...removals, AsyncStorage.setItem(key, value)]);
  }

  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    setItem,
    removeItem,
    entries: () => readEntries(keyPrefix),
  };
}
