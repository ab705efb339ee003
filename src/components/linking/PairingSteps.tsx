import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useChildLinks, useIssuePairingCode } from "../../hooks/api/useLinking";
import { IssuedCodePanel } from "../codes/IssuedCodePanel";
import { EmptyState } from "../ui/EmptyState";
import { Footnote } from "../ui/Footnote";
import { Text } from "../ui/Text";
import { ConsentForm } from "./ConsentForm";
import type { ChildLinkProps } from "./types";

/** Takes the guardian's consent, shows the code, and reports when the child's phone has used it. */
export function PairingSteps({ child, links, onDone }: ChildLinkProps & { onDone: () => void }) {
  const { t } = useTranslation();
  const codeRequest = useIssuePairingCode();
  const [issuedCode, setIssuedCode] = useState<Schemas["IssuedCode"] | null>(null);
  const sessionId = links.student?.session?.id;
  const [initialSessionId] = useState(sessionId);
  const isPaired = sessionId !== undefined && sessionId !== initialSessionId;
  useChildLinks(child.id, { isPolling: issuedCode !== null && !isPaired });

  async function issueCode() {
    setIssuedCode(await codeRequest.mutateAsync(child.id));
  }

  if (!issuedCode) return <ConsentForm childName={child.name} onConsent={issueCode} />;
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
