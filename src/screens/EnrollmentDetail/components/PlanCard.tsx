import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useFamilySchedule, useIsInvoiced } from "../../../hooks/api/useFamilyPlanner";
import { useToday } from "../../../hooks/time/useToday";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { getEnrollmentDetails, isSameLink } from "../../../utils/family/fees";
import { joinParts } from "../../../utils/joinParts";
import { formatSlots } from "../../../utils/listing/classSchedules";
import { formatPaymentDay } from "../../../utils/roster/text";

/** The class times and payment day, which open the form, and the link to the refund estimate. */
export function PlanCard({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isLinked = useFamilySchedule().linkedSchedules.some((linked) =>
    isSameLink(linked, enrollment),
  );
  const isInvoiced = useIsInvoiced(enrollment);
  const { childId, id: enrollmentId, escortNote, paymentDay, isAutoPaid } = enrollment;
  const savedValues = getEnrollmentDetails(enrollment);
  const openForm = () =>
    navigation.navigate("EnrollmentForm", { childId, enrollmentId, savedValues });

  function describeTimes(): string {
    const { schedule } = savedValues;
    if (isLinked) return t("planner.times.linked");
    if (!schedule || schedule.slots.length === 0) return t("planner.today.noTimes");
    const date = formatDate(schedule.fromDate, "monthDay");
    return joinParts([
      formatSlots(schedule.slots),
      schedule.fromDate > today && t("planner.times.startsOn", { date }),
    ]);
  }

  function describePaymentDay(): string {
    if (isInvoiced) return t("planner.due.billedHint");
    if (paymentDay === null) return t("planner.due.paymentDayHint");
    return joinParts([formatPaymentDay(paymentDay), isAutoPaid && t("planner.due.autoPay")]);
  }

  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="time" />}
        title={t("planner.times.title")}
        caption={joinParts([describeTimes(), escortNote])}
        onPress={openForm}
      />
      <ListRow
        leading={<IconTile icon="wallet" tone="warning" />}
        title={t("planner.due.paymentDay")}
        caption={describePaymentDay()}
        onPress={openForm}
      />
      <ListRow
        leading={<IconTile icon="arrow-undo" tone="success" />}
        title={t("planner.refund.title")}
        caption={t("planner.refund.link")}
        onPress={() => navigation.navigate("RefundEstimate", { childId, enrollmentId })}
      />
    </Card>
  );
}
