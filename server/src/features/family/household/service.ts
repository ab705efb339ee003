import type { DatabaseContext } from "../../../dependencies.ts";
import { getGradeOnDate } from "../../../domain/schoolGrade.ts";
import { formatSeoulMonth } from "../../../time/seoulTime.ts";
import { getGuardianWithChildren, listHouseholdEnrollments } from "./queries.ts";
import type { Household, ListedFee } from "./schemas.ts";
import { listTaxCertificateYears } from "./taxCredit.ts";

export async function getHousehold(
  { db, clock }: DatabaseContext,
  userId: string,
): Promise<Household> {
  const month = formatSeoulMonth(clock.now());
  const guardian = await getGuardianWithChildren(db, userId);
  const children = guardian.children.map(({ gradeSchoolYear, ...child }) => ({
    ...child,
    ...getGradeOnDate(child.grade, gradeSchoolYear, month),
    storedGrade: { grade: child.grade, schoolYear: gradeSchoolYear },
  }));
  const enrollments = await listHouseholdEnrollments(db, userId, children);

  return {
    ...guardian,
    children: children.map(({ storedGrade, needsConfirmation, ...child }) => ({
      ...child,
      needsGradeConfirmation: needsConfirmation,
      enrollments: enrollments
        .filter(({ childId }) => childId === child.id)
        .map(({ listedFees, ...enrollment }) => ({
          ...enrollment,
          listedFee: selectListedFee(listedFees, enrollment.courseId),
          taxCertificateYears: listTaxCertificateYears(enrollment, storedGrade, month),
        })),
    })),
  };
}

/** After a refresh has replaced `courseId`, the name identifies the course only if it is unique. */
function selectListedFee(candidates: ListedFee[], courseId: string | null): ListedFee | null {
  const isUnique = candidates.length === 1;
  return candidates.find((candidate) => isUnique || candidate.courseId === courseId) ?? null;
}
