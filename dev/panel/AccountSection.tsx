import { ROLES } from "../../src/constants/account";
import { setSession, useSession, type Session } from "../../src/state/session";
import { devServer } from "../apiConnection";
import { PanelSection } from "./PanelSection";

const STAFF_ROLES = ["manager", "instructor"];

async function signInAsSampleUser(role: string): Promise<void> {
  const { data } = await devServer.post<{ id: string; token: string; role: Session["role"] }>(
    "/sample-sessions",
    { role },
  );
  setSession({ token: data.token, userId: data.id, role: data.role });
}

export function AccountSection() {
  const session = useSession();
  const roleButtons = ROLES.map((role) => ({
    label: role,
    isActive: session?.role === role,
    onPress: () => signInAsSampleUser(role),
  }));
  const staffButtons = STAFF_ROLES.map((role) => ({
    label: role,
    onPress: () => signInAsSampleUser(role),
  }));
  const guestButton = { label: "guest", isActive: !session, onPress: () => setSession(null) };
  return (
    <PanelSection title="Sample account" buttons={[guestButton, ...roleButtons, ...staffButtons]} />
  );
}
