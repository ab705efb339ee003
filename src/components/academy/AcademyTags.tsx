import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Row } from "../ui/Flex";
import { Tag } from "../ui/Tag";

const MAX_SUBJECT_TAGS = 3;

export function AcademyTags({ academy }: { academy: Schemas["AcademyCard"] }) {
  const { t } = useTranslation();
  const { grades, capacity, price } = academy;
  const subjects = price?.subject
    ? [...new Set([price.subject, ...academy.subjects])]
    : academy.subjects;
  const omittedCount = subjects.length - MAX_SUBJECT_TAGS;

  return (
    <Row wrap gap="xs">
      {academy.status === "closed" && <Tag tone="danger" label={t("search.card.closed")} />}
      {subjects.slice(0, MAX_SUBJECT_TAGS).map((subject) => (
        <Tag key={subject} label={t(`domain.subject.${subject}`)} />
      ))}
      {omittedCount > 0 && <Tag label={`+${omittedCount}`} />}
      {grades.length > 0 && (
        <Tag label={grades.map((grade) => t(`domain.gradeBand.${grade}`)).join("·")} />
      )}
      {capacity !== null && <Tag label={t("search.card.capacity", { count: capacity })} />}
    </Row>
  );
}
