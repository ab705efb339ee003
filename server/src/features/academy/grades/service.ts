import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { DeliveredItem, Recipient } from "../inboxDelivery/queries.ts";
import {
  deliverCorrections,
  deliverToInboxes,
  notifyDeletions,
  requireRecipients,
} from "../inboxDelivery/service.ts";
import { applyAssessmentChanges } from "./applyAssessmentChanges.ts";
import {
  deleteAssessment,
  deleteGrades,
  findAssessment,
  findSharedAssessment,
  listUndeliveredGrades,
  lockAssessment,
  upsertAssessment,
  upsertGrades,
  type AssessmentKey,
} from "./assessmentQueries.ts";
import { listGradeIds } from "./gradeQueries.ts";
import { listCorrectedEntryIds } from "./listCorrectedEntryIds.ts";
import {
  MAX_GRADES_PER_ASSESSMENT,
  type AssessmentChanges,
  type AssessmentInput,
} from "./schemas.ts";

/** The Academy Act's decree, article 11, allows only narrative results for preschool children. */
function validateScores({ grades, max }: AssessmentInput, recipients: Recipient[]): void {
  const preschoolIds = recipients
    .filter(({ isPreschool }) => isPreschool)
    .map(({ rosterEntryId }) => rosterEntryId);
  for (const { rosterEntryId, score } of grades) {
    if (score === null) continue;
    if (preschoolIds.includes(rosterEntryId)) {
      throw new ApiError(
        "preschoolScoreNotAllowed",
        `score must be null for rosterEntryId ${rosterEntryId}`,
      );
    }
    if (score > max) {
      throw new ApiError("scoreAboveMax", `score must be at most ${max}, received ${score}`);
    }
  }
}

/** A lock screen shows this text, so it contains nothing that the director entered. */
function createPushText({ academyName, childName }: DeliveredItem) {
  return {
    title: { ko: "새 학습 결과", en: "New result" },
    body: {
      ko: `${academyName}에서 ${childName} 학생의 학습 결과를 보냈어요.`,
      en: `${academyName} added a result for ${childName}.`,
    },
  };
}

function createCorrectionPushText({ academyName, childName }: DeliveredItem) {
  return {
    title: { ko: "학습 결과 정정", en: "Result corrected" },
    body: {
      ko: `${academyName}에서 ${childName} 학생의 학습 결과를 정정했어요.`,
      en: `${academyName} corrected a result for ${childName}.`,
    },
  };
}

function createDeletionPushText({ academyName, childName }: DeliveredItem) {
  return {
    title: { ko: "학습 결과 취소", en: "Result withdrawn" },
    body: {
      ko: `${academyName}에서 앞서 보낸 ${childName} 학생의 학습 결과 하나를 취소했어요.`,
      en: `${academyName} withdrew a result that it sent for ${childName}.`,
    },
  };
}

async function withdrawGrades(
  context: Context,
  key: AssessmentKey,
  grades: AssessmentInput["grades"],
) {
  if (grades.length === 0) return;
  const rosterEntryIds = grades.map(({ rosterEntryId }) => rosterEntryId);
  await notifyDeletions(context, {
    kind: "grade",
    recordIds: await listGradeIds(context.db, key.assessmentId, rosterEntryIds),
    createPushText: createDeletionPushText,
  });
  await deleteGrades(context.db, key.assessmentId, rosterEntryIds);
}

/** Compares stored values, because the database rounds a score to two decimals. */
async function deliverGradeCorrections(
  context: Context,
  key: AssessmentKey,
  previous: AssessmentInput,
) {
  const current = await findAssessment(context.db, key);
  const rosterEntryIds = current ? listCorrectedEntryIds(previous, current) : [];
  await deliverCorrections(context, {
    kind: "grade",
    recordIds: await listGradeIds(context.db, key.assessmentId, rosterEntryIds),
    createPushText: createCorrectionPushText,
  });
}

function createSharedAssessmentError({ assessmentId }: AssessmentKey) {
  return new ApiError(
    "sharedWithOtherClasses",
    `assessmentId ${assessmentId} has grades outside the member's scope`,
  );
}

/** Notifies the families of added, corrected and deleted grades only, so a retry sends no push. */
export async function saveAssessment(
  context: Context,
  key: AssessmentKey,
  input: AssessmentInput,
): Promise<void> {
  const { db } = context;
  await lockAssessment(db, key);
  const rosterEntryIds = input.grades.map((grade) => grade.rosterEntryId);
  validateScores(input, await requireRecipients(db, key, rosterEntryIds));
  const { grades, ...sharedFields } = input;
  const sharedAssessment = await findSharedAssessment(db, key);
  if (sharedAssessment && !isDeepStrictEqual(sharedAssessment, sharedFields))
    throw createSharedAssessmentError(key);

  const previous = await findAssessment(db, key);
  if (!(await upsertAssessment(db, key, input))) {
    throw new ApiError("notFound", `assessmentId ${key.assessmentId} is not in this academy`);
  }
  const deletedGrades = previous?.grades.filter(
    (grade) => !rosterEntryIds.includes(grade.rosterEntryId),
  );
  await withdrawGrades(context, key, deletedGrades ?? []);
  await upsertGrades(db, key, input);
  const records = await listUndeliveredGrades(db, key.assessmentId, rosterEntryIds);
  await deliverToInboxes(context, { kind: "grade", records, createPushText });
  if (previous) await deliverGradeCorrections(context, key, previous);
}

export async function editAssessment(
  context: Context,
  key: AssessmentKey,
  changes: AssessmentChanges,
): Promise<void> {
  await lockAssessment(context.db, key);
  const assessment = await findAssessment(context.db, key);
  if (!assessment) {
    throw new ApiError("notFound", `assessmentId ${key.assessmentId} is not in the member's scope`);
  }
  const { id, title, subject, date, max, grades } = assessment;
  const input = applyAssessmentChanges({ title, subject, date, max, grades }, changes);
  const gradeCount = input.grades.length;
  if (gradeCount < 1 || gradeCount > MAX_GRADES_PER_ASSESSMENT) {
    throw new ApiError(
      "invalidInput",
      `assessmentId ${id} must keep 1 to ${MAX_GRADES_PER_ASSESSMENT} grades, received ${gradeCount}`,
    );
  }
  await saveAssessment(context, key, input);
}

export async function removeAssessment(context: Context, key: AssessmentKey): Promise<void> {
  const { db } = context;
  await lockAssessment(db, key);
  if (await findSharedAssessment(db, key)) throw createSharedAssessmentError(key);
  const assessment = await findAssessment(db, key);
  await withdrawGrades(context, key, assessment?.grades ?? []);
  await deleteAssessment(db, key);
}
