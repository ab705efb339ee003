import type { Schemas } from "../../api/types";
import type { Enrollment } from "../../types/household";
import { normalizeName } from "../names";
import { hasEndedBefore } from "./fees";

/** A linked academy's classes and invoices replace none of these, since they name no academyId. */
export function listFreeTextEnrollments(enrollments: Enrollment[], month: string): Enrollment[] {
  return enrollments.filter(
    (enrollment) => enrollment.academyId === null && !hasEndedBefore(enrollment, month),
  );
}

/** Pairs each free-text enrollment with the month's invoice whose academy name contains its label. */
export function listPossibleDuplicates(
  enrollments: Enrollment[],
  invoices: Schemas["LinkedInvoice"][],
  month: string,
) {
  return listFreeTextEnrollments(enrollments, month).flatMap((enrollment) => {
    const invoice = invoices.find(
      (candidate) =>
        candidate.month === month &&
        candidate.childId === enrollment.childId &&
        normalizeName(candidate.academyName).includes(normalizeName(enrollment.label)),
    );
    return invoice ? [{ enrollment, invoice }] : [];
  });
}
