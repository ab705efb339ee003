import * as v from "valibot";
import { create } from "zustand";
import type { TokenStorage } from "../services/tokenStorage";

const sessionSchema = v.object({
  token: v.string(),
  userId: v.string(),
  role: v.picklist(["parent", "student", "director"]),
});
const storedSessionSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);
const kioskSessionSchema = v.object({ token: v.string(), academyName: v.string() });
const storedStatusSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    tokensToRevoke: v.array(v.string()),
    hasExpired: v.optional(v.boolean(), false),
    kiosk: v.nullish(kioskSessionSchema, null),
  }),
);

export type Session = v.InferOutput<typeof sessionSchema>;

export type KioskSession = v.InferOutput<typeof kioskSessionSchema>;

interface SessionState {
  session: Session | null;
  /** Set while the device is a kiosk, which has no user's session and shows one screen. */
  kiosk: KioskSession | null;
  /**
   * True after the server refused the token. `session` stays, and with it the account's open forms,
   * until the user signs in again or leaves the sign-in screen.
   */
  hasExpired: boolean;
  /** Increases each time that the user loses an access. Null until a response reports it. */
  accessVersion: number | null;
  /** Tokens of sign-outs that have not reached the server, which still sends their pushes. */
  tokensToRevoke: string[];
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  kiosk: null,
  hasExpired: false,
  accessVersion: null,
  tokensToRevoke: [],
}));

type SessionChange = { kind: "signedOut" | "expired"; session: Session } | { kind: "renewed" };

/** A switch to another account counts as the sign-out of the previous `session`. */
export function findSessionChange(
  state: SessionState,
  previous: SessionState,
): SessionChange | null {
  if (previous.session && previous.session.userId !== state.session?.userId) {
    return { kind: "signedOut", session: previous.session };
  }
  if (!state.session || state.hasExpired === previous.hasExpired) return null;
  return state.hasExpired ? { kind: "expired", session: state.session } : { kind: "renewed" };
}

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

/** True in both of an adult's modes, which differ only in what the third tab shows. */
export function useIsAdult(): boolean {
  return useSessionStore(({ session }) => session !== null && session.role !== "student");
}

/** Returns null for a guest, and after the session has expired. */
export function getValidSession(): Session | null {
  const { session, hasExpired } = useSessionStore.getState();
  return hasExpired ? null : session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, hasExpired: false, accessVersion: null });
}

/** Does nothing unless `userId` is still signed in. */
export function setSessionRole(userId: string, role: Session["role"]): void {
  const { session } = useSessionStore.getState();
  if (session?.userId === userId && session.role !== role) {
    useSessionStore.setState({ session: { ...session, role } });
  }
}

/** Signs out at once. The account sync revokes the token when the server is reachable. */
export function endSession(): void {
  useSessionStore.setState(({ session, tokensToRevoke }) => ({
    session: null,
    hasExpired: false,
    tokensToRevoke: session ? [...tokensToRevoke, session.token] : tokensToRevoke,
  }));
}

export function setKioskSession(kiosk: KioskSession | null): void {
  useSessionStore.setState({ kiosk });
}

export function forgetRevokedToken(revokedToken: string): void {
  useSessionStore.setState(({ tokensToRevoke }) => ({
    tokensToRevoke: tokensToRevoke.filter((token) => token !== revokedToken),
  }));
}

export function expireSession(): void {
  const { session, hasExpired } = useSessionStore.getState();
  if (session && !hasExpired) useSessionStore.setState({ hasExpired: true });
}

/** Keeps the highest value, because responses can arrive out of order. */
export function recordAccessVersion(reportedVersion: number): void {
  const { accessVersion } = useSessionStore.getState();
  if (accessVersion === null || reportedVersion > accessVersion) {
    useSessionStore.setState({ accessVersion: reportedVersion });
  }
}

/** Loads the stored session, and stores every later change. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // An invalid keystore key fails every read until the next write, which needs a running app.
  const storedText = await tokenStorage.read().catch(() => null);
  const storedSession = v.safeParse(storedSessionSchema, storedText);
  const storedStatus = v.safeParse(storedStatusSchema, storedText);
  setSession(storedSession.success ? storedSession.output : null);
  if (storedStatus.success) useSessionStore.setState(storedStatus.output);

  useSessionStore.subscribe(({ session, kiosk, hasExpired, tokensToRevoke }) => {
    if (!session && !kiosk && tokensToRevoke.length === 0) void tokenStorage.clear();
    else void tokenStorage.write(JSON.stringify({ ...session, kiosk, hasExpired, tokensToRevoke }));
  });
}
