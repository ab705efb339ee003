import { t } from "i18next";
import type { RequestBody, Schemas } from "../../api/types";
import type { Child } from "../../types/household";
import { hasEndedBefore } from "../family/fees";
import { normalizeName } from "../names";

type RosterInvite = Schemas["RosterInvite"];

/** An academy writes "김지우" where the family writes "지우". */
export function findInvitedChild(children: Child[], { studentName }: RosterInvite) {
  return children.find(({ name }) => normalizeName(studentName).includes(normalizeName(name)));
}

/** Returns the enrollment to offer, or null when the child already has one at the academy. */
export function createEnrollmentOffer(
  child: Child,
  { academyId, academyName, subjects, amountKRW }: RosterInvite,
  currentMonth: string,
): Partial<RequestBody<"createEnrollment">> | null {
  const isEnrolled = child.enrollments
    .filter((enrollment) => !hasEndedBefore(enrollment, currentMonth))
    .some(
      (enrollment) =>
        enrollment.academyId === academyId ||
        normalizeName(enrollment.label) === normalizeName(academyName),
    );
  if (isEnrolled) return null;

  const offer: Partial<RequestBody<"createEnrollment">> = { academyId, label: academyName };
  if (subjects.length === 1) offer.subject = subjects[0];
  if (amountKRW !== null) {
    offer.items = [
      { label: t("family.fees.tuition"), amountKRW, recurrence: "monthly", isDiscount: false },
    ];
  }
  return offer;
}
