import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { SUBJECT_TILES } from "../../../constants/domain";
import { useCurrentMonth } from "../../../hooks/time/useCurrentMonth";
import type { Child, Enrollment } from "../../../types/household";
import { getEnrollmentDetails, hasEndedBefore } from "../../../utils/family/fees";

interface EnrollmentPickerSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  shownChildren: Child[];
}

/** Opens the form of the enrollment whose times the user wants to enter, or of a new one. */
export function EnrollmentPickerSheet({
  shownChildren,
  ...sheetProps
}: EnrollmentPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = useCurrentMonth();

  function openForm(childId: string, enrollment?: Enrollment) {
    sheetProps.onClose();
    navigation.navigate("EnrollmentForm", {
      childId,
      enrollmentId: enrollment?.id,
      savedValues: enrollment && getEnrollmentDetails(enrollment),
    });
  }

  return (
    <Sheet title={t("planner.week.chooseEnrollment")} {...sheetProps}>
      {shownChildren.map((child) => (
        <Section
          key={child.id}
          title={child.name}
          action={{
            icon: "add",
            label: t("family.enrollment.add"),
            onPress: () => openForm(child.id),
          }}
        >
          <Column>
            {child.enrollments
              .filter((enrollment) => !hasEndedBefore(enrollment, month))
              .map((enrollment) => (
                <ListRow
                  key={enrollment.id}
                  leading={<IconTile {...SUBJECT_TILES[enrollment.subject]} />}
                  title={enrollment.label}
                  caption={t(`domain.subject.${enrollment.subject}`)}
                  onPress={() => openForm(child.id, enrollment)}
                />
              ))}
          </Column>
        </Section>
      ))}
    </Sheet>
  );
}
