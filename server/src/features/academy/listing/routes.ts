import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { classBodySchema, classParamsSchema } from "../classes/timetableSchemas.ts";
import { deleteClass } from "../classes/timetableService.ts";
import { deleteInstructor } from "./instructorQueries.ts";
import { getListing } from "./queries.ts";
import {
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
    // A manager reads it to edit the timetable.
    access: allowAcademyMember("manageCalendar"),
    params: academyParamsSchema,
    response: listingSchema,
    handle: ({ actor }, { db, clock }) => getListing(db, actor, formatSeoulDate(clock.now())),
  }),

  defineRoute({
    operationId: "updateAcademy",
    summary: "Change fields of the academy's profile",
    method: "patch",
    path: "/academies/{academyId}",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    body: academyProfileChangesSchema,
    handle: ({ actor, body }, context) => saveProfile(context, actor, body),
  }),

  defineRoute({
    operationId: "saveCourses",
    summary: "Add, change and delete courses, and notify favorite holders of changed amounts",
    method: "patch",
    path: "/academies/{academyId}/courses",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    body: courseChangesSchema,
    handle: ({ actor, body }, context) => saveCourses(context, actor, body),
  }),

  defineRoute({
    operationId: "saveInstructor",
    summary: "Add or change an instructor",
    method: "put",
    path: "/academies/{academyId}/instructors/{instructorId}",
    access: allowAcademyMember("editListing"),
    params: instructorParamsSchema,
    body: instructorBodySchema,
    handle: ({ actor, params, body }, context) =>
      saveInstructor(context, actor, { id: params.instructorId, ...body }),
  }),

  defineRoute({
    operationId: "deleteInstructor",
    summary: "Delete an instructor",
    method: "delete",
    path: "/academies/{academyId}/instructors/{instructorId}",
    access: allowAcademyMember("editListing"),
    params: instructorParamsSchema,
    handle: ({ params }, { db }) => deleteInstructor(db, params.academyId, params.instructorId),
  }),

  defineRoute({
    operationId: "saveClass",
    summary: "Add or change a class and its weekly slots",
    method: "put",
    path: "/academies/{academyId}/classes/{classId}",
    access: allowAcademyMember("manageCalendar"),
    params: classParamsSchema,
    body: classBodySchema,
    handle: ({ actor, params, body }, context) =>
      saveClass(context, actor, { id: params.classId, ...body }),
  }),

  defineRoute({
    operationId: "deleteClass",
    summary: "Delete a class and its weekly slots",
    method: "delete",
    path: "/academies/{academyId}/classes/{classId}",
    access: allowAcademyMember("manageCalendar"),
    params: classParamsSchema,
    handle: ({ actor, params }, context) => deleteClass(context, actor.accountId, params.classId),
  }),
];
