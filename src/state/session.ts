import * as v from "valibot";
import { create } from "zustand";
import type { TokenStorage } from "../services/tokenStorage";

const sessionSchema = v.object({
  token: v.string(),
  userId: v.string(),
  role: v.picklist(["parent", "student", "director"]),
});
const storedSessionSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);

export type Session = v.InferOutput<typeof sessionSchema>;

interface SessionState {
  session: Session | null;
  /** True after the server refused the token, until the next sign-in or sign-out. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function expireSession(): void {
  if (useSessionStore.getState().session)
    useSessionStore.setState({ session: null, hasExpired: true });
}

/** Loads the stored session, and stores every later change. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const stored = v.safeParse(storedSessionSchema, await tokenStorage.read());
  setSession(stored.success ? stored.output : null);

  useSessionStore.subscribe(({ session }) => {
    void (session ? tokenStorage.write(JSON.stringify(session)) : tokenStorage.clear());
  });
}
