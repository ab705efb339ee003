import { useTranslation } from "react-i18next";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";

const EFFECTS = [
  { name: "verification", icon: "shield-checkmark", tone: "primary" },
  { name: "records", icon: "albums", tone: "success" },
  { name: "families", icon: "notifications", tone: "warning" },
  { name: "access", icon: "exit", tone: "danger" },
] as const;

export function TransferEffects() {
  const { t } = useTranslation();
  return (
    <Section title={t("ownership.transfer.effectsTitle")}>
      <Card variant="list">
        {EFFECTS.map(({ name, ...tile }) => (
          <SettingsRow
            key={name}
            title={t(`ownership.transfer.effects.${name}.title`)}
            caption={t(`ownership.transfer.effects.${name}.caption`)}
            {...tile}
          />
        ))}
      </Card>
    </Section>
  );
}
