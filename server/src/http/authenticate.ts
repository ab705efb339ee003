import type { Request } from "express";
import type { Context } from "../dependencies.ts";
import { ApiError } from "../errors/ApiError.ts";
import type { KioskSession } from "../features/identity/sessions/kioskQueries.ts";
import type { Session } from "../features/identity/sessions/queries.ts";
import {
  findKioskSession,
  findSession,
  isAccountDeleted,
} from "../features/identity/sessions/service.ts";
import type { AccessPolicy } from "./access.ts";
import { normalizeClientAddress } from "./clientAddress.ts";

/** Holds `Session.accessVersion`. The app erases its cached data when the value changes. */
export const ACCESS_VERSION_HEADER = "Access-Version";

/** What is known about a request's sender before any query. */
export interface Credentials {
  token: string | undefined;
  clientAddress: string;
}

export interface Caller extends Credentials {
  /** Null for a guest, a kiosk, and an unknown or expired token. */
  session: Session | null;
  kiosk: KioskSession | null;
}

export function readCredentials(request: Request): Credentials {
  return {
    token: request.headers.authorization?.replace(/^Bearer /i, ""),
    clientAddress: normalizeClientAddress(request.ip),
  };
}

export function createGuestCaller({ clientAddress }: Credentials): Caller {
  return { token: undefined, clientAddress, session: null, kiosk: null };
}

export async function authenticateCaller(
  context: Context,
  credentials: Credentials,
): Promise<Caller> {
  if (credentials.token === undefined) return createGuestCaller(credentials);
  const session = await findSession(context, credentials.token);
  const kiosk = session ? null : await findKioskSession(context, credentials.token);
  return { ...credentials, session, kiosk };
}

/** Rejects an unknown token, and a kiosk's token on a route for users. */
export async function assertTokenAccepted(
  context: Context,
  { token, session, kiosk }: Caller,
  route: { operationId: string; token: AccessPolicy<unknown>["token"] },
): Promise<void> {
  if (route.token === "ignored" || token === undefined || session) return;
  if (!kiosk) throw await createInvalidTokenError(context, token);
  if (route.token !== "kiosk") {
    throw new ApiError("forbidden", `a kiosk's token cannot call ${route.operationId}`);
  }
}

async function createInvalidTokenError(context: Context, token: string): Promise<ApiError> {
  return (await isAccountDeleted(context, token))
    ? new ApiError("accountDeleted", "bearer token belongs to a deleted account")
    : new ApiError("unauthenticated", "bearer token is unknown or expired");
}
