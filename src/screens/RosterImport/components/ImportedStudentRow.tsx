import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { CheckMark } from "../../../components/ui/CheckMark";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { joinParts } from "../../../utils/joinParts";
import { formatMoney } from "../../../utils/money";
import { formatPhone } from "../../../utils/phone";
import { formatPaymentDay } from "../../../utils/roster/text";

interface ImportedStudentRowProps {
  student: Schemas["ImportedStudent"];
  isChecked: boolean;
  isPaid: boolean;
  hasNamesake: boolean;
  onToggle: () => void;
}

export function ImportedStudentRow({
  student,
  isChecked,
  isPaid,
  hasNamesake,
  onToggle,
}: ImportedStudentRowProps) {
  const { t } = useTranslation();
  const { status, grade, amountKRW, paymentDay } = student;
  const lines = [
    [
      status !== "active" && t(`roster.status.${status}`),
      student.school,
      grade && t(`domain.childGrade.${grade}`),
      ...student.classNames,
    ],
    student.contacts.map(({ phone }) => formatPhone(phone)),
    [
      amountKRW !== null && formatMoney(amountKRW),
      paymentDay && formatPaymentDay(paymentDay),
      isPaid && t("rosterImport.pastFees.tag"),
    ],
  ].map(joinParts);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      title={student.name}
      caption={lines.filter(Boolean).join("\n") || undefined}
      trailing={hasNamesake && <Tag label={t("rosterImport.preview.namesake")} tone="warning" />}
      hasChevron={false}
      onPress={onToggle}
    />
  );
}
