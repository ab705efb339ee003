import { useTranslation } from "react-i18next";
import { LegalLink } from "../account/LegalLink";
import { Column, Row } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";

export function PostingTerms() {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Column fill>
        <Footnote>{t("community.post.terms")}</Footnote>
      </Column>
      <LegalLink documentId="terms" />
    </Row>
  );
}
