import type { Request } from "express";
import type { Context } from "../dependencies.ts";
import { ApiError } from "../errors/ApiError.ts";
import type { Session } from "../features/identity/sessions/queries.ts";
import { findSession } from "../features/identity/sessions/service.ts";

/** Returns null for a guest. An unknown or expired token is refused, not treated as a guest. */
export async function authenticateRequest(
  context: Context,
  request: Request,
): Promise<Session | null> {
  const header = request.headers.authorization;
  if (header === undefined) return null;

  const session = await findSession(context, header.replace(/^Bearer /i, ""));
  if (!session) throw new ApiError("unauthenticated", "bearer token is unknown or expired");
  return session;
}
