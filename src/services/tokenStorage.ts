/** Encrypted storage for one value: the session token with its user's id and role. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}
