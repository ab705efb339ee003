import type { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";
import {
  academyTypeSchema,
  childGradeSchema,
  gradeBandSchema,
  languageSchema,
  roleSchema,
  subjectSchema,
} from "../domain/enums.ts";
import { writeHeadersSchema, type Route } from "./defineRoute.ts";
import { errorResponseSchema } from "./errorHandler.ts";

const SECURITY_BY_TOKEN: Record<Route["token"], ZodOpenApiOperationObject["security"]> = {
  ignored: [],
  optional: [{}, { sessionToken: [] }],
  required: [{ sessionToken: [] }],
  kiosk: [{ kioskToken: [] }],
};

const SHARED_SCHEMAS = {
  AcademyType: academyTypeSchema,
  ChildGrade: childGradeSchema,
  GradeBand: gradeBandSchema,
  Language: languageSchema,
  Role: roleSchema,
  Subject: subjectSchema,
};

function describeJson(schema: z.ZodType) {
  return { content: { "application/json": { schema } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body, response } = route.schemas;
  const acceptsIdempotencyKey = route.isTransactional && route.token === "required";
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_TOKEN[route.token],
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(acceptsIdempotencyKey && { header: writeHeadersSchema }),
    },
    requestBody: body && { required: true, ...describeJson(body) },
    responses: {
      ...(response
        ? { 200: { description: "Success", ...describeJson(response) } }
        : { 204: { description: "Success" } }),
      default: { description: "Error", ...describeJson(errorResponseSchema) },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes.toSorted((a, b) => a.path.localeCompare(b.path, "en"))) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Hakwongil API", version: "1.3.0" },
    components: {
      schemas: SHARED_SCHEMAS,
      securitySchemes: {
        sessionToken: { type: "http", scheme: "bearer" },
        kioskToken: { type: "http", scheme: "bearer" },
      },
    },
    paths,
  });
}
