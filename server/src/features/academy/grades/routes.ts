import { z } from "zod";
import { academyParamsSchema, childParamsSchema, idSchema } from "../../../domain/fields.ts";
import { allowAcademyMember, allowGuardian } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { rosterEntryParamsSchema } from "../rosterEntries/schemas.ts";
import { listAssessments } from "./assessmentQueries.ts";
import {
  findStudentGrades,
  listRecentScores,
  MAX_STUDENT_GRADE_COUNT,
  TREND_SCORE_COUNT,
} from "./gradeQueries.ts";
import {
  assessmentChangesSchema,
  assessmentInputSchema,
  assessmentSchema,
  gradeSchema,
} from "./schemas.ts";
import { editAssessment, removeAssessment, saveAssessment } from "./service.ts";

const assessmentParamsSchema = academyParamsSchema.extend({ assessmentId: idSchema });
const gradeListSchema = z.object({ items: z.array(gradeSchema).describe("Newest first.") });

export const gradeRoutes: Route[] = [
  defineRoute({
    operationId: "listAssessments",
    summary: "List the academy's assessments with their grades, newest first",
    method: "get",
    path: "/academies/{academyId}/assessments",
    access: allowAcademyMember("manageGrades"),
    params: academyParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(assessmentSchema),
    handle: ({ actor, query }, { db }) => listAssessments(db, actor, query),
  }),

  defineRoute({
    operationId: "saveAssessment",
    summary: "Create or replace an assessment and all of its grades",
    method: "put",
    path: "/academies/{academyId}/assessments/{assessmentId}",
    access: allowAcademyMember("manageGrades"),
    params: assessmentParamsSchema,
    body: assessmentInputSchema,
    handle: ({ actor, params, body }, context) =>
      saveAssessment(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "updateAssessment",
    summary: "Change fields of an assessment and of its grades",
    method: "patch",
    path: "/academies/{academyId}/assessments/{assessmentId}",
    access: allowAcademyMember("manageGrades"),
    params: assessmentParamsSchema,
    body: assessmentChangesSchema,
    handle: ({ actor, params, body }, context) =>
      editAssessment(context, { ...actor, ...params }, body),
  }),

  defineRoute({
    operationId: "deleteAssessment",
    summary: "Delete an assessment and its grades",
    method: "delete",
    path: "/academies/{academyId}/assessments/{assessmentId}",
    access: allowAcademyMember("manageGrades"),
    params: assessmentParamsSchema,
    handle: ({ actor, params }, context) => removeAssessment(context, { ...actor, ...params }),
  }),

  defineRoute({
    operationId: "listStudentGrades",
    summary: `List a student's last ${MAX_STUDENT_GRADE_COUNT} grades`,
    method: "get",
    path: "/academies/{academyId}/roster/{rosterEntryId}/grades",
    access: allowAcademyMember("manageGrades"),
    params: rosterEntryParamsSchema,
    response: gradeListSchema,
    async handle({ actor, params }, { db }) {
      const grades = await findStudentGrades(db, { ...actor, ...params });
      if (grades) return grades;
      throw createRosterEntryNotFoundError(params);
    },
  }),

  defineRoute({
    operationId: "listRecentScores",
    summary: `List a child's last ${TREND_SCORE_COUNT} scores for each academy and subject`,
    method: "get",
    path: "/children/{childId}/recent-scores",
    access: allowGuardian,
    params: childParamsSchema,
    response: gradeListSchema,
    handle: ({ params }, { db }) => listRecentScores(db, params.childId),
  }),
];
