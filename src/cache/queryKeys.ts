import type { QueryKey } from "@tanstack/react-query";
import { useSession } from "../state/session";
import type { AccountQueryName, DirectoryQueryName, QueryName } from "./queryNames";

export const DIRECTORY_SCOPE = "directory";
export const ACCOUNT_SCOPE = "account";

export function createDirectoryKey(name: DirectoryQueryName, ...parts: unknown[]): unknown[] {
  return [DIRECTORY_SCOPE, name, ...parts];
}

export function createAccountKey(
  userId: string | null,
  name: AccountQueryName,
  ...parts: unknown[]
): unknown[] {
  return [ACCOUNT_SCOPE, userId, name, ...parts];
}

/** `createAccountKey` for the current session. */
export function useAccountKey(name: AccountQueryName, ...parts: unknown[]): unknown[] {
  return createAccountKey(useSession()?.userId ?? null, name, ...parts);
}

export function hasQueryName(queryKey: QueryKey, names: QueryName[]): boolean {
  const nameIndex = queryKey[0] === ACCOUNT_SCOPE ? 2 : 1;
  return names.some((name) => name === queryKey[nameIndex]);
}
