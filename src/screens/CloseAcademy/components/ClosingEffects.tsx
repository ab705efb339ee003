import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";

export function ClosingEffects({ preview }: { preview: Schemas["ClosingPreview"] }) {
  const { t } = useTranslation();
  const effects = [
    { name: "families", icon: "notifications-off", count: preview.familyCount },
    { name: "staff", icon: "people", count: preview.staffCount },
    { name: "inquiries", icon: "chatbubbles", count: preview.inquiryCount },
    { name: "codes", icon: "qr-code", count: undefined },
    { name: "listing", icon: "search", count: undefined },
    { name: "records", icon: "trash", count: undefined },
  ] as const;

  return (
    <Section title={t("ownership.closing.effectsTitle")}>
      <Card variant="list">
        {effects
          .filter(({ count }) => count !== 0)
          .map(({ name, icon, count }) => (
            <SettingsRow
              key={name}
              icon={icon}
              tone={name === "records" ? "danger" : "neutral"}
              title={t(`ownership.closing.effects.${name}.title`, { count })}
              caption={t(`ownership.closing.effects.${name}.caption`)}
            />
          ))}
      </Card>
    </Section>
  );
}
