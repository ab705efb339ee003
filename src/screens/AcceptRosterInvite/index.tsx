import { useState } from "react";
import { useHousehold } from "../../hooks/api/useHousehold";
import type { ScreenProps } from "../../types/navigation";
import { CodeStep, type EnteredInvite } from "./components/CodeStep";
import { ConfirmStep } from "./components/ConfirmStep";
import { LinkedStep } from "./components/LinkedStep";

export function AcceptRosterInviteScreen({ route }: ScreenProps<"AcceptRosterInvite">) {
  const [invite, setInvite] = useState<EnteredInvite | null>(null);
  const [linkedChildId, setLinkedChildId] = useState<string | null>(null);
  // Started here so that it loads before the code is checked. The later steps share the result.
  useHousehold();

  if (!invite) return <CodeStep onFound={setInvite} />;
  if (linkedChildId) return <LinkedStep invite={invite} childId={linkedChildId} />;
  return (
    <ConfirmStep
      invite={invite}
      initialChildId={route.params?.childId}
      onLinked={setLinkedChildId}
      onCancel={() => setInvite(null)}
    />
  );
}
