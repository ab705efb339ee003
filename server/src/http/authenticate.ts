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
import { normalizeClientAddress } from "./clientAddress.ts";

/** Holds `Session.accessVersion`. The app erases its cached data when the value changes. */
export const ACCESS_VERSION_HEADER = "Access-Version";

export interface Caller {
  /** Null for a guest, a kiosk, and an unknown or expired token. */
  session: Session | null;
  kiosk: KioskSession | null;
  invalidToken: string | undefined;
  clientAddress: string;
}

export async function authenticateRequest(context: Context, request: Request): Promise<Caller> {
  const token = request.headers.authorization?.replace(/^Bearer /i, "");
  const session = token === undefined ? null : await findSession(context, token);
  const kiosk = token === undefined || session ? null : await findKioskSession(context, token);
  return {
    session,
    kiosk,
    invalidToken: session || kiosk ? undefined : token,
    clientAddress: normalizeClientAddress(request.ip),
  };
}

export async function createInvalidTokenError(context: Context, token: string): Promise<ApiError> {
  return (await isAccountDeleted(context, token))
    ? new ApiError("accountDeleted", "bearer token belongs to a deleted account")
    : new ApiError("unauthenticated", "bearer token is unknown or expired");
}
