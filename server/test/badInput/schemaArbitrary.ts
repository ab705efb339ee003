import fc, { type Arbitrary } from "fast-check";
import { resolveReference, type JsonSchema } from "../openApiDocument.ts";
import * as values from "./values.ts";

const MAX_ARRAY_LENGTH = 3;

/** How much more often a field keeps its valid value, so that requests pass cross-field rules. */
const VALID_VALUE_WEIGHT = 2;

/** Another id usually ends a request at the access check. */
const VALID_ID_WEIGHT = 8;

export function listEntries(value: unknown): [string, unknown][] {
  return typeof value === "object" && value !== null ? Object.entries(value) : [];
}

/** Cursors that decode, and whose sort keys hold edge values. */
function createCursorArbitrary(ids: string[]): Arbitrary<string> {
  const id = fc.constantFrom(...ids);
  const text = fc.constantFrom(...values.EDGE_TEXTS, ...values.INVALID_STRINGS);
  return fc
    .oneof(
      fc.tuple(fc.constantFrom(...values.EDGE_INSTANTS), id),
      fc.tuple(fc.constantFrom(...values.EDGE_INSTANTS), fc.constantFrom("1", "9".repeat(19))),
      fc.tuple(fc.constantFrom(...values.EDGE_DATES), id),
      fc.tuple(fc.constantFrom(...values.EDGE_NUMBERS), text, id),
    )
    .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("base64url"));
}

function listStrings(
  { format, pattern, minLength = 0, maxLength = 1000 }: JsonSchema,
  ids: string[],
) {
  if (format === "uuid") return ids;
  const longestTexts = ["가".repeat(maxLength), "a".repeat(maxLength)];
  const candidates = [
    ...longestTexts,
    ...values.EDGE_TEXTS,
    ...(pattern ? values.FORMATTED_STRINGS : []),
  ];
  return candidates.filter(
    (text) =>
      text.length >= minLength && text.length <= maxLength && new RegExp(pattern ?? "").test(text),
  );
}

function listNumbers({
  type,
  minimum = -Number.MAX_VALUE,
  maximum = Number.MAX_VALUE,
}: JsonSchema) {
  return [minimum, maximum, ...values.EDGE_NUMBERS].filter(
    (value) =>
      value >= minimum && value <= maximum && (type === "number" || Number.isInteger(value)),
  );
}

function createObjectArbitrary(schema: JsonSchema, validValue: unknown, ids: string[]) {
  const validFields = new Map(listEntries(validValue));
  const fields = Object.entries(schema.properties ?? {}).map(([name, fieldSchema]) => {
    const arbitrary =
      name === "cursor"
        ? createCursorArbitrary(ids)
        : createSchemaArbitrary(fieldSchema, validFields.get(name), ids);
    const isAlwaysSent = validFields.has(name) || schema.required?.includes(name);
    return [name, isAlwaysSent ? arbitrary : fc.oneof(arbitrary, fc.constant(undefined))] as const;
  });
  return fc.record(Object.fromEntries(fields));
}

function createEdgeArbitrary(
  schema: JsonSchema,
  validValue: unknown,
  ids: string[],
): Arbitrary<unknown> {
  if (schema.$ref) return createEdgeArbitrary(resolveReference(schema.$ref), validValue, ids);
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const variants = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);
  if (variants) {
    return fc.oneof(...variants.map((variant) => createEdgeArbitrary(variant, validValue, ids)));
  }

  switch (schema.type) {
    case "object":
      return createObjectArbitrary(schema, validValue, ids);
    case "array": {
      const { items = {}, minItems = 0, maxItems = MAX_ARRAY_LENGTH } = schema;
      const validItem = listEntries(validValue)[0]?.[1];
      return fc.array(createSchemaArbitrary(items, validItem, ids), {
        minLength: minItems,
        maxLength: Math.max(minItems, Math.min(maxItems, MAX_ARRAY_LENGTH)),
      });
    }
    case "string":
      return fc.constantFrom(...listStrings(schema, ids));
    case "integer":
    case "number":
      return fc.constantFrom(...listNumbers(schema));
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      throw new Error(`unsupported schema ${JSON.stringify(schema)}`);
  }
}

/**
 * Values that `schema` accepts, so that they reach the handler: `validValue` with some fields at
 * their edges. Each UUID is one of `ids`, which makes ids repeat within and across requests.
 */
export function createSchemaArbitrary(
  schema: JsonSchema,
  validValue: unknown,
  ids: string[],
): Arbitrary<unknown> {
  const edgeArbitrary = createEdgeArbitrary(schema, validValue, ids);
  if (validValue === undefined || typeof validValue === "object") return edgeArbitrary;
  const weight = schema.format === "uuid" ? VALID_ID_WEIGHT : VALID_VALUE_WEIGHT;
  return fc.oneof({ weight, arbitrary: fc.constant(validValue) }, edgeArbitrary);
}
