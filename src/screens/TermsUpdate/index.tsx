import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TERMS_VERSION } from "../../api/legalTexts";
import { LegalLink } from "../../components/account/LegalLink";
import { StepHeading } from "../../components/account/StepHeading";
import { CheckboxField } from "../../components/forms/CheckboxField";
import { GateScreen } from "../../components/safety/GateScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { TextButton } from "../../components/ui/TextButton";
import { useAcceptTerms } from "../../hooks/api/useConsent";
import { useSheet } from "../../hooks/useSheet";
import { formatDate } from "../../utils/dates";
import { DeclineSheet } from "./components/DeclineSheet";

export function TermsUpdateScreen() {
  const { t } = useTranslation();
  const acceptance = useAcceptTerms();
  const declineSheet = useSheet();
  const [acceptsTerms, setAcceptsTerms] = useState(false);
  const [acceptsPrivacyPolicy, setAcceptsPrivacyPolicy] = useState(false);
  const changes: Record<string, { title: string; body: string }> = t("legal.changes", {
    returnObjects: true,
  });

  return (
    <GateScreen>
      <StepHeading
        title={t("consent.terms.title")}
        message={t("legal.effectiveDate", { date: formatDate(TERMS_VERSION, "fullDate") })}
      />
      <Card variant="list">
        {Object.values(changes).map(({ title, body }) => (
          <ListRow key={title} title={title} caption={body} />
        ))}
      </Card>
      <Card variant="list">
        <CheckboxField
          label={t("signIn.profile.acceptsTerms")}
          action={<LegalLink documentId="terms" />}
          value={acceptsTerms}
          onChange={setAcceptsTerms}
        />
        <CheckboxField
          label={t("signIn.profile.acceptsPrivacyPolicy")}
          action={<LegalLink documentId="privacy" />}
          value={acceptsPrivacyPolicy}
          onChange={setAcceptsPrivacyPolicy}
        />
      </Card>
      <Button
        label={t("consent.terms.accept")}
        disabled={!acceptsTerms || !acceptsPrivacyPolicy}
        onPress={() => acceptance.mutateAsync()}
      />
      <TextButton
        color="textMuted"
        label={t("consent.terms.decline")}
        onPress={declineSheet.open}
      />
      <DeclineSheet {...declineSheet.props} />
    </GateScreen>
  );
}
