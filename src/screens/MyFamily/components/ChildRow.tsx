import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { ListRow } from "../../../components/ui/ListRow";
import type { Child } from "../../../types/household";
import { isActiveInMonth } from "../../../utils/family/fees";
import { calculateHouseholdTotal, groupByAcademy } from "../../../utils/family/householdTotals";

export function ChildRow({ child, month }: { child: Child; month: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = groupByAcademy(
    child.enrollments.filter((enrollment) => isActiveInMonth(enrollment, month)),
  ).length;
  const rowProps = {
    leading: <ChildAvatar child={child} />,
    title: `${child.name} · ${t(`domain.childGrade.${child.grade}`)}`,
    tags: child.hasPendingEdit && <PendingTag />,
    onPress: () => navigation.navigate("ChildDetail", { childId: child.id }),
  };

  if (count === 0) return <ListRow caption={t("family.child.noFees")} {...rowProps} />;
  return (
    <AmountListRow
      caption={t("family.child.academyCount", { count })}
      amountKRW={calculateHouseholdTotal(child.enrollments, month)}
      {...rowProps}
    />
  );
}
