import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";

export function IntroductionSection({ introduction }: { introduction: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t("academyDetail.sections.introduction")}>
      <Card>
        <Text selectable>{introduction}</Text>
      </Card>
    </Section>
  );
}
