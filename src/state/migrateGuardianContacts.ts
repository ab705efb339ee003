import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { setGuardianContacts } from "./guardianContacts";
import { getValidSession } from "./session";

const guardianSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  phone: v.nullable(v.string()),
});
const cachedProfileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    buster: v.literal("1"),
    state: v.object({ data: v.object({ guardians: v.array(guardianSchema) }) }),
  }),
);

/**
 * Moves the guardians of a profile in cache format 1 to their own store. Call it after the stores
 * and the session are restored, and before the profile query runs, which discards that entry.
 */
export async function migrateGuardianContacts(): Promise<void> {
  const session = getValidSession();
  if (session?.role !== "student") return;

  const storageKey = `query-["account","${session.userId}","profile"]`;
  // An unreadable cache entry must not prevent the launch.
  const storedText = await AsyncStorage.getItem(storageKey).catch(() => null);
  const cachedProfile = v.safeParse(cachedProfileSchema, storedText);
  if (!cachedProfile.success) return;

  setGuardianContacts(cachedProfile.output.state.data.guardians);
  void AsyncStorage.removeItem(storageKey);
}
