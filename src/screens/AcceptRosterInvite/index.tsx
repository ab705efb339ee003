import { useSession } from "../../state/session";
import type { ScreenProps } from "../../types/navigation";
import { SignInStep } from "./components/SignInStep";
import { InviteSteps } from "./components/InviteSteps";

export function AcceptRosterInviteScreen({ route }: ScreenProps<"AcceptRosterInvite">) {
  const session = useSession();
  const { childId, code } = route.params ?? {};
  if (!session || session.role === "student") return <SignInStep isStudent={session !== null} />;
  // The key restarts the steps when another link opens on this screen.
  return <InviteSteps key={code} linkCode={code} initialChildId={childId} />;
}
