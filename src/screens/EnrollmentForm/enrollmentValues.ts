import { t } from "i18next";
import type { RequestBody, Schemas } from "../../api/types";
import type { FeeItemValues } from "../../types/household";
import type { RootStackParamList } from "../../types/navigation";
import { getSeoulDate, getSeoulMonth } from "../../utils/dates";
import { createFeeItemValues } from "../../utils/family/enrollmentForms";
import {
  expandSchedules,
  formatSlots,
  groupSlots,
  type ClassSchedule,
} from "../../utils/listing/classSchedules";

type FormParams = RootStackParamList["EnrollmentForm"];

export interface EnrollmentValues extends Omit<
  Required<RequestBody<"updateEnrollment">>,
  "subject" | "escortNote" | "schedule"
> {
  subject: Schemas["Subject"] | null;
  escortNote: string;
  items: FeeItemValues[];
  schedules: ClassSchedule[];
  scheduleFromDate: string;
}

export function createDefaultValues({ savedValues, initialValues }: FormParams): EnrollmentValues {
  const { schedule, escortNote, ...givenValues } = { ...savedValues, ...initialValues };
  const today = getSeoulDate();
  return {
    academyId: null,
    courseId: null,
    courseName: null,
    label: "",
    subject: null,
    startMonth: getSeoulMonth(),
    endMonth: null,
    paymentDay: null,
    isAutoPaid: false,
    items: [createFeeItemValues(t("family.fees.tuition"))],
    ...givenValues,
    escortNote: escortNote ?? "",
    schedules: groupSlots(schedule?.slots ?? []),
    scheduleFromDate: schedule && schedule.fromDate > today ? schedule.fromDate : today,
  };
}

export function hasChangedTimes(schedules: ClassSchedule[], { savedValues }: FormParams): boolean {
  return (
    formatSlots(expandSchedules(schedules)) !== formatSlots(savedValues?.schedule?.slots ?? [])
  );
}

/** Returns the fields other than the fees, with `schedule` only when the times have changed. */
export function parseDetails(values: EnrollmentValues, params: FormParams) {
  const { academyId, courseId, courseName, startMonth, endMonth, paymentDay, schedules } = values;
  const schedule = { fromDate: values.scheduleFromDate, slots: expandSchedules(schedules) };
  return {
    academyId,
    courseId,
    courseName,
    label: values.label.trim(),
    // Only the preview reads a form whose required subject is still empty.
    subject: values.subject ?? "other",
    startMonth,
    endMonth,
    paymentDay,
    isAutoPaid: paymentDay !== null && values.isAutoPaid,
    escortNote: values.escortNote.trim() || null,
    ...(hasChangedTimes(schedules, params) && { schedule }),
  };
}
