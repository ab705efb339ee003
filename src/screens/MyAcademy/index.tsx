import { useOwnership } from "../../hooks/api/useOwnership";
import { OwnedAcademyContext } from "../../hooks/useOwnedAcademy";
import { OwnerHome } from "./components/OwnerHome";
import { UnverifiedHome } from "./components/UnverifiedHome";

export function MyAcademyScreen() {
  const query = useOwnership();
  const academy = query.data?.academy;
  if (!academy) return <UnverifiedHome query={query} />;

  return (
    <OwnedAcademyContext value={academy}>
      <OwnerHome />
    </OwnedAcademyContext>
  );
}
