import type { Role } from "../domain/enums.ts";
import { ApiError } from "../errors/ApiError.ts";
import type { PairedStudent, Session } from "../features/identity/sessions/queries.ts";

/** Decides who may call a route, and produces the `actor` that its handler receives. */
export interface AccessPolicy<Actor, Params = unknown> {
  token: "ignored" | "optional" | "required";
  authorize: (session: Session | null, params: Params) => Actor;
}

function requireSession(session: Session | null): Session {
  if (!session) throw new ApiError("unauthenticated", "Authorization header is missing");
  return session;
}

function requireRole(optionalSession: Session | null, roles: Role[]): Session {
  const session = requireSession(optionalSession);
  if (!roles.includes(session.role)) {
    throw new ApiError("forbidden", `role must be ${roles.join(" or ")}, received ${session.role}`);
  }
  return session;
}

/** The response is the same for everyone, so the session is not read. */
export const allowAnyone: AccessPolicy<null> = { token: "ignored", authorize: () => null };

/** Open to guests; the handler receives the session of a signed-in user. */
export const allowGuestOrUser: AccessPolicy<Session | null> = {
  token: "optional",
  authorize: (session) => session,
};

export const allowUser: AccessPolicy<Session> = { token: "required", authorize: requireSession };

export function allowRoles(...roles: Role[]): AccessPolicy<Session> {
  return { token: "required", authorize: (session) => requireRole(session, roles) };
}

export const allowGuardian: AccessPolicy<Session, { childId: string }> = {
  token: "required",
  authorize(optionalSession, { childId }) {
    const session = requireRole(optionalSession, ["parent"]);
    if (!session.childIds.includes(childId)) {
      throw new ApiError("forbidden", `user is not a guardian of childId ${childId}`);
    }
    return session;
  },
};

export const allowAcademyOwner: AccessPolicy<Session, { academyId: string }> = {
  token: "required",
  authorize(optionalSession, { academyId }) {
    const session = requireRole(optionalSession, ["director"]);
    if (session.ownedAcademyId !== academyId) {
      throw new ApiError("forbidden", `user is not the verified owner of academyId ${academyId}`);
    }
    return session;
  },
};

export const allowPairedStudent: AccessPolicy<PairedStudent> = {
  token: "required",
  authorize(optionalSession) {
    const { linkedChildId, ...session } = requireRole(optionalSession, ["student"]);
    if (!linkedChildId) throw new ApiError("forbidden", "student is not paired with a child");
    return { ...session, linkedChildId };
  },
};
