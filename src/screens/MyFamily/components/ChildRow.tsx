import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { AmountListRow } from "../../../components/money/AmountListRow";
import type { Child } from "../../../types/household";
import { isActiveInMonth } from "../../../utils/family/fees";
import { calculateHouseholdTotal, groupByAcademy } from "../../../utils/family/householdTotals";

export function ChildRow({ child, month }: { child: Child; month: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = groupByAcademy(
    child.enrollments.filter((enrollment) => isActiveInMonth(enrollment, month)),
  ).length;

  return (
    <AmountListRow
      leading={<ChildAvatar child={child} />}
      title={`${child.name} · ${t(`domain.childGrade.${child.grade}`)}`}
      caption={count > 0 ? t("family.child.academyCount", { count }) : t("family.child.noAcademy")}
      tags={child.hasPendingEdit && <PendingTag />}
      amountKRW={calculateHouseholdTotal(child.enrollments, month)}
      onPress={() => navigation.navigate("ChildDetail", { childId: child.id })}
    />
  );
}
