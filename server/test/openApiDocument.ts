import { readFileSync } from "node:fs";
import { z } from "zod";

/** The JSON Schema keywords that the request schemas use. */
const jsonSchemaSchema = z.object({
  $ref: z.string().optional(),
  type: z.union([z.string(), z.array(z.string())]).optional(),
  const: z.unknown().optional(),
  enum: z.array(z.unknown()).optional(),
  format: z.string().optional(),
  pattern: z.string().optional(),
  minimum: z.number().optional(),
  maximum: z.number().optional(),
  minLength: z.int().optional(),
  maxLength: z.int().optional(),
  minItems: z.int().optional(),
  maxItems: z.int().optional(),
  required: z.array(z.string()).optional(),
  get items() {
    return jsonSchemaSchema.optional();
  },
  get properties() {
    return z.record(z.string(), jsonSchemaSchema).optional();
  },
  get anyOf() {
    return z.array(jsonSchemaSchema).optional();
  },
  get oneOf() {
    return z.array(jsonSchemaSchema).optional();
  },
});
export type JsonSchema = z.output<typeof jsonSchemaSchema>;

const parameterSchema = z.object({
  name: z.string(),
  in: z.string(),
  required: z.boolean().default(false),
  schema: jsonSchemaSchema,
});

const operationSchema = z.object({
  operationId: z.string(),
  parameters: z.array(parameterSchema).default([]),
  requestBody: z
    .object({ content: z.object({ "application/json": z.object({ schema: jsonSchemaSchema }) }) })
    .optional(),
});

const methodSchema = z.enum(["get", "post", "put", "patch", "delete"]);

const document = z
  .object({
    paths: z.record(z.string(), z.record(z.string(), operationSchema)),
    components: z.object({ schemas: z.record(z.string(), z.unknown()) }),
  })
  .parse(JSON.parse(readFileSync(new URL("../openapi.json", import.meta.url), "utf8")));

export const openApiOperations = Object.entries(document.paths).flatMap(([path, byMethod]) =>
  Object.entries(byMethod).map(([method, { requestBody, ...operation }]) => ({
    ...operation,
    path,
    method: methodSchema.parse(method),
    bodySchema: requestBody?.content["application/json"].schema,
  })),
);
export type OpenApiOperation = (typeof openApiOperations)[number];

export function resolveReference(reference: string): JsonSchema {
  const name = reference.replace("#/components/schemas/", "");
  return jsonSchemaSchema.parse(document.components.schemas[name]);
}
