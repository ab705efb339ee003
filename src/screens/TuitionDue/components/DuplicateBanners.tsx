import { useTranslation } from "react-i18next";
import { assignAcademy } from "../../../components/family/assignAcademy";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { useFamilyTuition } from "../../../hooks/api/useFamilyPlanner";
import type { Enrollment } from "../../../types/household";
import { listPossibleDuplicates } from "../../../utils/family/freeTextEnrollments";

interface DuplicateBannersProps {
  enrollments: Enrollment[];
  month: string;
}

/** Offers to merge each free-text enrollment that seems to be listed again as an invoice. */
export function DuplicateBanners({ enrollments, month }: DuplicateBannersProps) {
  const { t } = useTranslation();
  const { invoices } = useFamilyTuition().billing;

  return listPossibleDuplicates(enrollments, invoices, month).map(({ enrollment, invoice }) => (
    <Banner
      key={enrollment.id}
      icon="copy-outline"
      message={t("planner.duplicate.question")}
      caption={`${enrollment.label} · ${invoice.academyName}`}
      action={
        <TextButton
          label={t("planner.duplicate.merge")}
          onPress={() => assignAcademy(enrollment, invoice.academyId)}
        />
      }
    />
  ));
}
