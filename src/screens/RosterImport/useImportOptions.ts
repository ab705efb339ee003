import { useState } from "react";
import type { Schemas } from "../../api/types";
import { getSeoulDate, shiftDate } from "../../utils/dates";
import { hasPaymentDayPassed } from "../../utils/billing/invoices";

export type ImportOptions = ReturnType<typeof useImportOptions>;

/** A list usually holds existing students, who attended and paid before the academy used the app. */
export function useImportOptions(students: Schemas["ImportedStudent"][]) {
  const [today] = useState(() => getSeoulDate());
  const [defaultEnrolledOn, setDefaultEnrolledOn] = useState(
    `${shiftDate(today, -1).slice(0, 7)}-01`,
  );
  const [defaultPaymentDay, setDefaultPaymentDay] = useState(Number(today.slice(-2)));
  const [arePastFeesPaid, setArePastFeesPaid] = useState(true);
  const pastDueRowNumbers = students
    .filter((student) =>
      hasPaymentDayPassed(
        { ...student, paymentDay: student.paymentDay ?? defaultPaymentDay },
        today,
      ),
    )
    .map(({ rowNumber }) => rowNumber);

  return {
    today,
    needsEnrolledOn: students.some(({ enrolledOn }) => enrolledOn === null),
    needsPaymentDay: students.some(({ paymentDay }) => paymentDay === null),
    pastDueCount: pastDueRowNumbers.length,
    paidRowNumbers: arePastFeesPaid ? pastDueRowNumbers : [],
    defaultEnrolledOn,
    setDefaultEnrolledOn,
    defaultPaymentDay,
    setDefaultPaymentDay,
    arePastFeesPaid,
    setArePastFeesPaid,
  };
}
