import { useTranslation } from "react-i18next";
import { SettingsRow } from "../../components/account/SettingsRow";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { DATA_SOURCES, FONTS, LIBRARIES_BY_LICENSE } from "./credits";

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("more.credits.title")}>
      <ScrollContent>
        <Section title={t("more.credits.data")}>
          <Card variant="list">
            {DATA_SOURCES.map(({ name, ...tile }) => (
              <SettingsRow
                key={name}
                {...tile}
                title={t(`more.credits.${name}.title`)}
                caption={t(`more.credits.${name}.body`)}
              />
            ))}
          </Card>
          <Footnote>{t("more.credits.accuracy")}</Footnote>
        </Section>
        <Section title={t("more.credits.fonts")}>
          <Card variant="list">
            {FONTS.map(({ name, notice }) => (
              <ListRow key={name} title={name} caption={notice} />
            ))}
          </Card>
        </Section>
        <Section title={t("more.credits.libraries")}>
          <Card variant="list">
            {Object.entries(LIBRARIES_BY_LICENSE).map(([license, names]) => (
              <ListRow key={license} title={license} caption={names.join(", ")} />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
