import { useMemberships } from "../../hooks/api/useMemberships";
import { MembershipContext } from "../../hooks/useCurrentAcademy";
import { useSelectedMembership } from "../../state/memberships";
import { MemberHome } from "./components/MemberHome";
import { UnverifiedHome } from "./components/UnverifiedHome";

export function MyAcademyScreen() {
  const query = useMemberships();
  const membership = useSelectedMembership(query.data?.memberships);
  if (!membership) return <UnverifiedHome query={query} />;

  return (
    <MembershipContext key={membership.academy.id} value={membership}>
      <MemberHome />
    </MembershipContext>
  );
}
