import type { Request } from "express";
import type { Context } from "../dependencies.ts";
import type { Session } from "../features/identity/sessions/queries.ts";
import { findSession } from "../features/identity/sessions/service.ts";
import { normalizeClientAddress } from "./clientAddress.ts";

export interface Caller {
  /** Null for a guest, and for an unknown or expired token. */
  session: Session | null;
  hasInvalidToken: boolean;
  clientAddress: string;
}

export async function authenticateRequest(context: Context, request: Request): Promise<Caller> {
  const token = request.headers.authorization?.replace(/^Bearer /i, "");
  const session = token === undefined ? null : await findSession(context, token);
  return {
    session,
    hasInvalidToken: token !== undefined && session === null,
    clientAddress: normalizeClientAddress(request.ip),
  };
}
