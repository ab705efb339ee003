import { createContext, use } from "react";
import type { Schemas } from "../api/types";

export const MembershipContext = createContext<Schemas["Membership"] | null>(null);

/** The selected academy, and what the user may do there. It sends no request. */
export function useCurrentAcademy() {
  const membership = use(MembershipContext);
  if (!membership) throw new Error("useCurrentAcademy requires a screen with renderMemberLayout");
  const { academy, role, classes, permissions } = membership;
  const hasPermission = (permission: Schemas["AcademyPermission"]) =>
    permissions.includes(permission);
  return { ...academy, role, classes, hasPermission };
}
