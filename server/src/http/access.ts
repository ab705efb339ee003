import {
  hasPermission,
  type AcademyMember,
  type AcademyPermission,
} from "../domain/academyRoles.ts";
import { ApiError } from "../errors/ApiError.ts";
import type { KioskSession } from "../features/identity/sessions/kioskQueries.ts";
import type { PairedStudent, Session } from "../features/identity/sessions/queries.ts";
import { findMembership } from "../features/identity/sessions/service.ts";

/** Decides who may call a route, and produces the `actor` that its handler receives. */
export interface AccessPolicy<Actor, Params = unknown> {
  token: "ignored" | "optional" | "required" | "kiosk";
  authorize: (session: Session | null, params: Params, kiosk: KioskSession | null) => Actor;
}

function requireSession(session: Session | null): Session {
  if (!session) throw new ApiError("unauthenticated", "Authorization header is missing");
  return session;
}

/** An adult's role is only the mode that the app shows, so no policy distinguishes the two. */
function requireAdult(optionalSession: Session | null): Session {
  const session = requireSession(optionalSession);
  if (session.role === "student") throw new ApiError("forbidden", "role must not be student");
  return session;
}

function requireStudent(optionalSession: Session | null): Session {
  const session = requireSession(optionalSession);
  if (session.role !== "student") {
    throw new ApiError("forbidden", `role must be student, received ${session.role}`);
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

export const allowAdult: AccessPolicy<Session> = { token: "required", authorize: requireAdult };

export const allowStudent: AccessPolicy<Session> = { token: "required", authorize: requireStudent };

export const allowGuardian: AccessPolicy<Session, { childId: string }> = {
  token: "required",
  authorize(optionalSession, { childId }) {
    const session = requireSession(optionalSession);
    if (!session.childIds.includes(childId)) {
      throw new ApiError("forbidden", `user is not a guardian of childId ${childId}`);
    }
    return session;
  },
};

/** The actor is an AccountScope. Pass it to every query, which then limits an instructor's access. */
export function allowAcademyMember(
  permission: AcademyPermission,
): AccessPolicy<AcademyMember, { academyId: string }> {
  return {
    token: "required",
    authorize(session, { academyId }) {
      const member = findMembership(requireSession(session), academyId);
      if (!member)
        throw new ApiError("forbidden", `user is not a member of academyId ${academyId}`);
      if (!hasPermission(member.role, permission)) {
        throw new ApiError("forbidden", `role ${member.role} lacks permission ${permission}`);
      }
      return member;
    },
  };
}

export const allowPairedStudent: AccessPolicy<PairedStudent> = {
  token: "required",
  authorize(optionalSession) {
    const { linkedChildId, ...session } = requireStudent(optionalSession);
    if (!linkedChildId) throw new ApiError("forbidden", "student is not paired with a child");
    return { ...session, linkedChildId };
  },
};

/** The only policy that accepts a kiosk's token. */
export const allowKiosk: AccessPolicy<KioskSession> = {
  token: "kiosk",
  authorize(session, _params, kiosk) {
    if (kiosk) return kiosk;
    requireSession(session);
    throw new ApiError("forbidden", "bearer token must belong to a kiosk");
  },
};
