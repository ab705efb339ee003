import { useState } from "react";
import { useHousehold } from "../../../hooks/api/useHousehold";
import { CodeStep, type EnteredInvite } from "./CodeStep";
import { ConfirmStep } from "./ConfirmStep";
import { LinkedStep } from "./LinkedStep";

interface InviteStepsProps {
  linkCode?: string;
  initialChildId?: string;
}

export function InviteSteps({ linkCode, initialChildId }: InviteStepsProps) {
  const [initialCode, setInitialCode] = useState(linkCode);
  const [invite, setInvite] = useState<EnteredInvite | null>(null);
  const [link, setLink] = useState<{ invite: EnteredInvite; childId: string } | null>(null);
  // Started here so that it loads before the code is checked. The later steps share the result.
  useHousehold();

  function restartSteps() {
    setInitialCode(undefined);
    setInvite(null);
  }

  if (link) return <LinkedStep {...link} />;
  if (!invite) return <CodeStep initialCode={initialCode} onFound={setInvite} />;
  return (
    <ConfirmStep
      invite={invite}
      initialChildId={initialChildId}
      onLinked={(childId) => setLink({ invite, childId })}
      onCancel={restartSteps}
    />
  );
}
