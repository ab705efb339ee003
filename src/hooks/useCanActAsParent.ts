import { useSession } from "../state/session";
import { useMemberships } from "./api/useMemberships";

/**
 * Whether the user may review, ask or inquire at the academy: an adult in either mode who does not
 * work there, or a guest, who signs in on submitting.
 */
export function useCanActAsParent(academyId: string): boolean {
  const isStudent = useSession()?.role === "student";
  const memberships = useMemberships().data?.memberships ?? [];
  return !isStudent && !memberships.some(({ academy }) => academy.id === academyId);
}
