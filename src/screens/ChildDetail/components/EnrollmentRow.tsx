import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { SUBJECT_TILES } from "../../../constants/domain";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { formatEnrollmentPeriod } from "../../../utils/family/enrollmentText";
import { isActiveInMonth } from "../../../utils/family/fees";
import { calculateHouseholdTotal } from "../../../utils/family/householdTotals";
import { joinParts } from "../../../utils/joinParts";

interface EnrollmentRowProps {
  childId: string;
  enrollment: Enrollment;
  month: string;
}

/** Shows the fees of `month`, or the period of an enrollment that is not active in it. */
export function EnrollmentRow({ childId, enrollment, month }: EnrollmentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subject, endMonth } = enrollment;
  const rowProps = {
    leading: <IconTile {...SUBJECT_TILES[subject]} />,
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
      caption={joinParts([
        t(`domain.subject.${subject}`),
        endMonth && t("family.enrollment.untilMonth", { month: formatDate(endMonth, "month") }),
      ])}
      amountKRW={calculateHouseholdTotal([enrollment], month)}
      {...rowProps}
    />
  );
}
