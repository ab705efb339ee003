import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import {
  importPreviewSchema,
  importRequestSchema,
  importTableSchema,
  rosterSheetsSchema,
  sheetSourceSchema,
} from "./schemas.ts";
import { importRoster, previewRosterImport, readRosterSheets } from "./service.ts";

/** Holds a 1 MB file in Base64. */
const MAX_IMPORT_BODY_SIZE = "1.5mb";

export const rosterImportRoutes: Route[] = [
  defineRoute({
    operationId: "readRosterSheets",
    summary: "Read pasted rows or a file, and propose a field for each column",
    method: "post",
    path: "/academies/{academyId}/roster-import/sheets",
    maxBodySize: MAX_IMPORT_BODY_SIZE,
    isTransactional: false,
    access: allowAcademyMember("manageRoster"),
    params: academyParamsSchema,
    body: sheetSourceSchema,
    response: rosterSheetsSchema,
    handle: ({ body }, context) => readRosterSheets(context, body),
  }),
  defineRoute({
    operationId: "previewRosterImport",
    summary: "List the students that a table would add, and the rows that it would skip",
    method: "post",
    path: "/academies/{academyId}/roster-import/preview",
    maxBodySize: MAX_IMPORT_BODY_SIZE,
    isTransactional: false,
    access: allowAcademyMember("manageRoster"),
    params: academyParamsSchema,
    body: importTableSchema,
    response: importPreviewSchema,
    handle: ({ actor, body }, context) => previewRosterImport(context, actor, body),
  }),
  defineRoute({
    operationId: "importRoster",
    summary: "Add a table's students and their missing classes",
    method: "post",
    path: "/academies/{academyId}/roster-import",
    maxBodySize: MAX_IMPORT_BODY_SIZE,
    access: allowAcademyMember("manageRoster"),
    params: academyParamsSchema,
    body: importRequestSchema,
    response: z.object({ addedCount: z.int() }),
    handle: ({ actor, body }, context) => importRoster(context, actor, body),
  }),
];
