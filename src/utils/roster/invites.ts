import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { Child, EnrollmentDraft } from "../../types/household";
import { hasEndedBefore } from "../family/fees";
import { normalizeName } from "../names";

type RosterInvite = Schemas["RosterInvite"];

/** An academy writes "김지우" where the family writes "지우". The longest matching name wins. */
export function findInvitedChild(children: Child[], { studentName }: RosterInvite) {
  const matches = children.filter(({ name }) =>
    normalizeName(studentName).includes(normalizeName(name)),
  );
  const maxLength = Math.max(...matches.map(({ name }) => normalizeName(name).length));
  const longestMatches = matches.filter(({ name }) => normalizeName(name).length === maxLength);
  return longestMatches.length === 1 ? longestMatches[0] : undefined;
}

/** Returns the enrollment to offer, or null when the child already has one at the academy. */
export function createEnrollmentOffer(
  child: Child,
  { academyId, academyName, subjects, amountKRW }: RosterInvite,
  currentMonth: string,
): EnrollmentDraft | null {
  const isEnrolled = child.enrollments
    .filter((enrollment) => !hasEndedBefore(enrollment, currentMonth))
    .some(
      (enrollment) =>
        enrollment.academyId === academyId ||
        normalizeName(enrollment.label) === normalizeName(academyName),
    );
  if (isEnrolled) return null;

  const offer: EnrollmentDraft = { academyId, label: academyName };
  if (subjects.length === 1) offer.subject = subjects[0];
  if (amountKRW !== null) {
    offer.items = [
      { label: t("family.fees.tuition"), amountKRW, recurrence: "monthly", isDiscount: false },
    ];
  }
  return offer;
}
