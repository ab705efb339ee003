import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useCurrentMonth } from "../../../hooks/time/useCurrentMonth";
import type { Child, Enrollment } from "../../../types/household";
import { hasEndedBefore } from "../../../utils/family/fees";
import { EnrollmentRow } from "./EnrollmentRow";

export function EnrollmentSections({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = useCurrentMonth();
  const endedEnrollments = child.enrollments.filter((item) => hasEndedBefore(item, month));
  const openEnrollments = child.enrollments.filter((item) => !hasEndedBefore(item, month));

  const openForm = () => navigation.navigate("EnrollmentForm", { childId: child.id });
  const renderRow = (enrollment: Enrollment) => (
    <EnrollmentRow key={enrollment.id} childId={child.id} enrollment={enrollment} month={month} />
  );

  return (
    <>
      <Section
        title={t("family.enrollment.sectionTitle")}
        action={{ icon: "add", label: t("family.enrollment.add"), onPress: openForm }}
      >
        <Card variant="list">
          {openEnrollments.map(renderRow)}
          {openEnrollments.length === 0 && (
            <ListRow
              leading={<IconTile icon="school" />}
              title={t("family.enrollment.addFirst")}
              caption={t("family.enrollment.addFirstCaption")}
              onPress={openForm}
            />
          )}
        </Card>
      </Section>
      {endedEnrollments.length > 0 && (
        <Section title={t("family.enrollment.endedSectionTitle")}>
          <Card variant="list">{endedEnrollments.map(renderRow)}</Card>
        </Section>
      )}
    </>
  );
}
