import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FactCard } from "../../../components/ui/FactCard";
import { Section } from "../../../components/ui/Section";
import { formatDate } from "../../../utils/dates";
import { formatPhone } from "../../../utils/phone";
import { DirectorLink } from "./DirectorLink";
import { ListingReportLink } from "./ListingReportLink";
import { SourceNote } from "./SourceNote";

export function FactsSection({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const { subjects, grades, capacity, phone, openedOn } = academy;
  const facts = [
    { label: t("academyDetail.type"), value: t(`domain.academyType.${academy.type}`) },
    {
      label: t("academyDetail.subjects"),
      value: subjects.map((subject) => t(`domain.subject.${subject}`)).join(", "),
    },
    {
      label: t("academyDetail.grades"),
      value: grades.map((grade) => t(`domain.gradeBand.${grade}`)).join(", "),
    },
    {
      label: t("academyDetail.capacity"),
      value: capacity ? t("academyDetail.capacityValue", { count: capacity }) : null,
    },
    { label: t("academyDetail.openedOn"), value: openedOn && formatDate(openedOn, "fullDate") },
    { label: t("academyDetail.phone"), value: phone && formatPhone(phone) },
    { label: t("academyDetail.registrationNumber"), value: academy.registrationNumber },
  ];

  return (
    <Section title={t("academyDetail.sections.facts")}>
      <FactCard facts={facts} />
      {academy.sourceId !== null && <SourceNote source="neis" date={academy.sourceDate} />}
      <ListingReportLink academy={academy} />
      <DirectorLink academy={academy} />
    </Section>
  );
}
