import { useState } from "react";
import type { ScreenProps } from "../../navigation/types";
import { CodeStep, type EnteredInvite } from "./components/CodeStep";
import { ConfirmStep } from "./components/ConfirmStep";
import { LinkedStep } from "./components/LinkedStep";

export function AcceptRosterInviteScreen({ route }: ScreenProps<"AcceptRosterInvite">) {
  const [invite, setInvite] = useState<EnteredInvite | null>(null);
  const [linkedChildId, setLinkedChildId] = useState<string | null>(null);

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
