import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { SUBJECT_TILES } from "../../../constants/domain";
import type { Enrollment } from "../../../types/household";
import { formatEnrollmentPeriod } from "../../../utils/family/enrollmentText";
import { isActiveInMonth } from "../../../utils/family/fees";
import { calculateHouseholdTotal } from "../../../utils/family/householdTotals";

interface EnrollmentRowProps {
  childId: string;
  enrollment: Enrollment;
  month: string;
}

/** Shows the fees of `month`, or the period of an enrollment that is not active in it. */
export function EnrollmentRow({ childId, enrollment, month }: EnrollmentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    leading: <IconTile {...SUBJECT_TILES[enrollment.subject]} />,
    title: enrollment.label,
    tags: enrollment.hasPendingEdit && <PendingTag />,
    onPress: () =>
      navigation.navigate("EnrollmentDetail", { childId, enrollmentId: enrollment.id }),
  };

  if (!isActiveInMonth(enrollment, month)) {
    return <ListRow caption={formatEnrollmentPeriod(enrollment)} {...rowProps} />;
  }
  return (
    <AmountListRow
      caption={t(`domain.subject.${enrollment.subject}`)}
      amountKRW={calculateHouseholdTotal([enrollment], month)}
      {...rowProps}
    />
  );
}
