import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { ChildFormSheet } from "../../../components/family/ChildFormSheet";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Button } from "../../../components/ui/Button";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { ListRow } from "../../../components/ui/ListRow";
import { useHousehold } from "../../../hooks/api/useHousehold";
import { useSheet } from "../../../hooks/useSheet";
import { convertCourseToItems } from "../../../utils/family/enrollmentForms";

interface EnrollmentChildSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
}

/** Asks which child attends, then opens the enrollment form with the academy and course filled in. */
export function EnrollmentChildSheet({
  academy,
  course,
  ...sheetProps
}: EnrollmentChildSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formSheet = useSheet();

  function openEnrollmentForm(childId: string) {
    const subject = course?.subjects[0] ?? academy.subjects[0];
    sheetProps.onClose();
    navigation.navigate("EnrollmentForm", {
      childId,
      initialValues: {
        academyId: academy.id,
        label: academy.name.slice(0, fieldLimits.updateEnrollment.label),
        ...(subject && { subject }),
        ...(course && { items: convertCourseToItems(course) }),
      },
      courseId: course?.id,
    });
  }

  function addChild() {
    sheetProps.onClose();
    formSheet.open();
  }

  return (
    <>
      <Sheet
        title={t("academyDetail.enrollment.chooseChild")}
        footer={
          <Button variant="dashed" icon="add" label={t("family.child.add")} onPress={addChild} />
        }
        {...sheetProps}
      >
        <ChildRows academyId={academy.id} onSelect={openEnrollmentForm} />
      </Sheet>
      <ChildFormSheet onAdded={openEnrollmentForm} {...formSheet.props} />
    </>
  );
}

interface ChildRowsProps {
  academyId: string;
  onSelect: (childId: string) => void;
}

function ChildRows({ academyId, onSelect }: ChildRowsProps) {
  const { t } = useTranslation();
  const { query, household } = useHousehold();
  if (!household)
    return <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />;
  if (household.children.length === 0) {
    return <Footnote>{t("academyDetail.enrollment.noChildren")}</Footnote>;
  }

  return (
    <Column>
      {household.children.map((child) => {
        const isEnrolled = child.enrollments.some(
          (enrollment) => enrollment.academyId === academyId,
        );
        return (
          <ListRow
            key={child.id}
            leading={<ChildAvatar child={child} />}
            title={child.name}
            caption={isEnrolled ? t("academyDetail.enrollment.alreadyAdded") : undefined}
            onPress={() => onSelect(child.id)}
          />
        );
      })}
    </Column>
  );
}
