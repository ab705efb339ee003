import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";

export function InstructorSection({ instructors }: { instructors: Schemas["Instructor"][] }) {
  const { t } = useTranslation();
  return (
    <Section title={t("academyDetail.sections.instructors")}>
      <Card variant="list">
        {instructors.map(({ id, name, subject }) => (
          <ListRow key={id} leading={<Avatar name={name} />} title={name} caption={subject} />
        ))}
      </Card>
    </Section>
  );
}
