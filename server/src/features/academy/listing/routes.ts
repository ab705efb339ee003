import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyOwner } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { deleteClass } from "./classQueries.ts";
import { deleteInstructor } from "./instructorQueries.ts";
import { getListing } from "./queries.ts";
import {
  classBodySchema,
  classParamsSchema,
  courseChangesSchema,
  instructorBodySchema,
  instructorParamsSchema,
  listingSchema,
  academyProfileChangesSchema,
} from "./schemas.ts";
import { saveClass, saveCourses, saveInstructor, saveProfile } from "./service.ts";

export const listingRoutes: Route[] = [
  defineRoute({
    operationId: "getListing",
    summary: "Get the editable parts of the owner's listing",
    method: "get",
    path: "/academies/{academyId}/listing",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    response: listingSchema,
    handle: ({ params }, { db }) => getListing(db, params.academyId),
  }),

  defineRoute({
    operationId: "updateAcademy",
    summary: "Change fields of the academy's profile",
    method: "patch",
    path: "/academies/{academyId}",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    body: academyProfileChangesSchema,
    handle: ({ params, body }, context) => saveProfile(context, params.academyId, body),
  }),

  defineRoute({
    operationId: "saveCourses",
    summary: "Add, change and delete courses, and notify favorite holders of changed amounts",
    method: "patch",
    path: "/academies/{academyId}/courses",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    body: courseChangesSchema,
    handle: ({ params, body }, context) => saveCourses(context, params.academyId, body),
  }),

  defineRoute({
    operationId: "saveInstructor",
    summary: "Add or change an instructor",
    method: "put",
    path: "/academies/{academyId}/instructors/{instructorId}",
    access: allowAcademyOwner,
    params: instructorParamsSchema,
    body: instructorBodySchema,
    handle: ({ params, body }, context) =>
      saveInstructor(context, params.academyId, { id: params.instructorId, ...body }),
  }),

  defineRoute({
    operationId: "deleteInstructor",
    summary: "Delete an instructor",
    method: "delete",
    path: "/academies/{academyId}/instructors/{instructorId}",
    access: allowAcademyOwner,
    params: instructorParamsSchema,
    handle: ({ params }, { db }) => deleteInstructor(db, params.academyId, params.instructorId),
  }),

  defineRoute({
    operationId: "saveClass",
    summary: "Add or change a class and its weekly slots",
    method: "put",
    path: "/academies/{academyId}/classes/{classId}",
    access: allowAcademyOwner,
    params: classParamsSchema,
    body: classBodySchema,
    handle: ({ params, body }, context) =>
      saveClass(context, params.academyId, { id: params.classId, ...body }),
  }),

  defineRoute({
    operationId: "deleteClass",
    summary: "Delete a class and its weekly slots",
    method: "delete",
    path: "/academies/{academyId}/classes/{classId}",
    access: allowAcademyOwner,
    params: classParamsSchema,
    handle: ({ params }, { db }) => deleteClass(db, params.academyId, params.classId),
  }),
];
