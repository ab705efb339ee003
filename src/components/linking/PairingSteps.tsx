import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useChildLinks, useIssuePairingCode } from "../../hooks/api/useLinking";
import { IssuedCodePanel } from "../codes/IssuedCodePanel";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Footnote } from "../ui/Footnote";
import { Text } from "../ui/Text";
import { ConsentSteps } from "./ConsentSteps";
import type { ChildLinkProps } from "./types";

/** Takes a missing consent, shows the code, and reports when the child's phone has used it. */
export function PairingSteps({ child, links, onDone }: ChildLinkProps & { onDone: () => void }) {
  const { t } = useTranslation();
  const codeRequest = useIssuePairingCode();
  const [issuedCode, setIssuedCode] = useState<Schemas["IssuedCode"] | null>(null);
  const sessionId = links.student?.session?.id;
  const [initialSessionId] = useState(sessionId);
  // The consent steps stay on screen until the pairing code that follows them arrives.
  const [hadConsent] = useState(links.hasConfirmedConsent);
  const needsConsent = !hadConsent || !links.hasConfirmedConsent;
  const isPaired = sessionId !== undefined && sessionId !== initialSessionId;
  useChildLinks(child.id, { isPolling: issuedCode !== null && !isPaired });

  async function issueCode() {
    setIssuedCode(await codeRequest.mutateAsync(child.id));
  }

  if (!issuedCode) {
    return needsConsent ? (
      <ConsentSteps child={child} onConfirmed={issueCode} />
    ) : (
      <>
        <Banner icon="shield-checkmark" tone="success" message={t("consent.guardian.confirmed")} />
        <Button label={t("consent.guardian.issueCode")} onPress={issueCode} />
      </>
    );
  }
  if (isPaired) {
    return (
      <EmptyState
        title={t("linking.phone.doneTitle")}
        message={t("linking.phone.doneMessage", { childName: child.name })}
        action={{ variant: "filled", label: t("common.confirm"), onPress: onDone }}
      />
    );
  }
  return (
    <>
      <Text variant="secondary" color="textMuted">
        {t("linking.phone.instruction")}
      </Text>
      <IssuedCodePanel hasQrCode issuedCode={issuedCode} onReissue={issueCode} />
      <Footnote icon="lock-closed-outline">{t("linking.phone.warning")}</Footnote>
    </>
  );
}
