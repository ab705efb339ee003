import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryObserver, type QueryKey } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { queryClient } from "../src/cache/queryClient";

export async function readStorageText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Puts `text` in memory and in storage, as a screen that has since closed would. */
export async function cacheQuery(queryKey: QueryKey, text: string): Promise<void> {
  await queryClient.query({ queryKey, queryFn: () => text, meta: { isCachedOffline: true } });
  await waitFor(async () => expect(await readStorageText()).toContain(text));
}

/** Makes the query active, as an open screen would. */
export function observeQuery(queryKey: QueryKey, queryFn: () => Promise<unknown>) {
  const meta = { isCachedOffline: true };
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, meta, staleTime: Infinity });
  observer.subscribe(jest.fn());
  return observer;
}
