import { useMemberships } from "../../hooks/api/useMemberships";
import { useProfile } from "../../hooks/api/useProfile";
import { useSession } from "../../state/session";

/** The user's mode, and the other mode when they have children or an academy there. */
export function useHeldRoles() {
  const session = useSession();
  const children = useProfile().data?.children ?? [];
  const memberships = useMemberships().data?.memberships ?? [];
  const roles = session ? [session.role] : [];
  if (children.length > 0) roles.push("parent");
  if (memberships.length > 0) roles.push("director");
  return roles;
}
