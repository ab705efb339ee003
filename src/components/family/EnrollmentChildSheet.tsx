import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useSheet } from "../../hooks/useSheet";
import type { EnrollmentDraft } from "../../types/household";
import { SectionFallback } from "../layout/SectionFallback";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Button } from "../ui/Button";
import { Column } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";
import { ListRow } from "../ui/ListRow";
import { ChildAvatar } from "./ChildAvatar";
import { ChildFormSheet } from "./ChildFormSheet";

interface EnrollmentChildSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  draft: EnrollmentDraft;
}

/** Asks which child attends, then opens the enrollment form with `draft` filled in. */
export function EnrollmentChildSheet({ draft, ...sheetProps }: EnrollmentChildSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formSheet = useSheet();

  function openEnrollmentForm(childId: string) {
    sheetProps.onClose();
    navigation.navigate("EnrollmentForm", { childId, initialValues: draft });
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
        <ChildRows academyId={draft.academyId} onSelect={openEnrollmentForm} />
      </Sheet>
      <ChildFormSheet onAdded={openEnrollmentForm} {...formSheet.props} />
    </>
  );
}

interface ChildRowsProps extends Pick<EnrollmentDraft, "academyId"> {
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
