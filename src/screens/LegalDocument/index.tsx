import { useTranslation } from "react-i18next";
import { TERMS_VERSION } from "../../api/legalTexts";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Card } from "../../components/ui/Card";
import { Column } from "../../components/ui/Flex";
import { Text } from "../../components/ui/Text";
import { useSupportContact } from "../../hooks/api/useSupportContact";
import type { ScreenProps } from "../../types/navigation";
import { formatDate } from "../../utils/dates";
import { SectionBody } from "./components/SectionBody";

export function LegalDocumentScreen({ route }: ScreenProps<"LegalDocument">) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const supportEmail = useSupportContact().data?.email;
  const sections: Record<string, { title: string; body: string }> = t(
    `legal.${documentId}.sections`,
    { returnObjects: true },
  );
  const contactSection = {
    title: t("legal.contact.title"),
    body: supportEmail
      ? t("legal.contact.email", { email: supportEmail })
      : t("legal.contact.storeListing"),
  };

  return (
    <StackScreen title={t(`legal.${documentId}.title`)}>
      <ScrollContent>
        <Banner
          icon="document-text-outline"
          tone="primary"
          message={t(`legal.${documentId}.summary`)}
          caption={t("legal.effectiveDate", { date: formatDate(TERMS_VERSION, "fullDate") })}
        />
        <Card gap="xl">
          {[...Object.values(sections), contactSection].map(({ title, body }, index) => (
            <Column key={title} gap="xs">
              <Text role="heading" variant="heading">{`${index + 1}. ${title}`}</Text>
              <SectionBody body={body} />
            </Column>
          ))}
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
