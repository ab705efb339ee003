import { useSession } from "../state/session";

export const DIRECTORY_SCOPE = "directory";
export const ACCOUNT_SCOPE = "account";

/** The query key of data that is the same for everyone. */
export function createDirectoryKey(...parts: unknown[]): unknown[] {
  return [DIRECTORY_SCOPE, ...parts];
}

/** The query key of data that depends on the account. Every successful mutation invalidates it. */
export function createAccountKey(userId: string | null, ...parts: unknown[]): unknown[] {
  return [ACCOUNT_SCOPE, userId, ...parts];
}

/** `createAccountKey` for the current session. */
export function useAccountKey(...parts: unknown[]): unknown[] {
  return createAccountKey(useSession()?.userId ?? null, ...parts);
}
