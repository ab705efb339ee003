import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/useAction";
import { CheckboxField } from "../forms/CheckboxField";
import { Button } from "../ui/Button";
import { Column } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

const CONSENT_TOPICS = [
  { name: "personalData", icon: "person", tone: "primary" },
  { name: "location", icon: "location", tone: "accent" },
  { name: "withdrawal", icon: "shield-checkmark", tone: "success" },
] as const;

export function ConsentForm({ childName, onConsent }: { childName: string; onConsent: Action }) {
  const { t } = useTranslation();
  const [hasConsented, setHasConsented] = useState(false);
  return (
    <>
      <Column>
        {CONSENT_TOPICS.map(({ name, ...tile }) => (
          <ListRow
            key={name}
            leading={<IconTile {...tile} />}
            title={t(`legal.guardianConsent.${name}.title`)}
            caption={t(`legal.guardianConsent.${name}.body`)}
          />
        ))}
      </Column>
      <CheckboxField
        label={t("legal.guardianConsent.statement", { childName })}
        value={hasConsented}
        onChange={setHasConsented}
      />
      <Button label={t("consent.guardian.sendMail")} disabled={!hasConsented} onPress={onConsent} />
      <Footnote icon="mail-outline">{t("consent.guardian.mailHint")}</Footnote>
    </>
  );
}
