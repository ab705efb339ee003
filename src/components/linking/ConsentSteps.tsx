import { useState } from "react";
import { useRequestConsentCode } from "../../hooks/api/useConsent";
import { ConsentCodeForm } from "./ConsentCodeForm";
import { ConsentForm } from "./ConsentForm";

interface ConsentStepsProps {
  child: { id: string; name: string };
  onConfirmed: () => Promise<void> | void;
}

/** Shows the consent text, mails it to the guardian, and takes the code from that mail. */
export function ConsentSteps({ child, onConfirmed }: ConsentStepsProps) {
  const codeRequest = useRequestConsentCode();
  const [sentAt, setSentAt] = useState<Date | null>(null);

  async function requestCode() {
    await codeRequest.mutateAsync(child.id);
    setSentAt(new Date());
  }

  if (!sentAt) return <ConsentForm childName={child.name} onConsent={requestCode} />;
  return (
    <ConsentCodeForm
      childId={child.id}
      sentAt={sentAt}
      onResend={requestCode}
      onConfirmed={onConfirmed}
    />
  );
}
