import fc, { type Arbitrary } from "fast-check";
import type { OpenApiOperation } from "../openApiDocument.ts";
import { createSchemaArbitrary, listEntries } from "./schemaArbitrary.ts";
import * as values from "./values.ts";

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** U+D800 as UTF-8, which encodeURIComponent refuses to produce. */
const ENCODED_LONE_SURROGATE = "%ED%A0%80";

interface ValidRequest {
  scenario: object;
  request: { params: object; query: object; body?: object };
}

const invalidValueArbitrary = fc.constantFrom(...values.INVALID_STRINGS, ...values.INVALID_VALUES);

/** Replaces one value at any depth. With two, the refusal of one would hide a fault in the other. */
function replaceOneValue(parent: unknown): Arbitrary<unknown> {
  const entries = listEntries(parent);
  if (entries.length === 0) return invalidValueArbitrary;
  return fc
    .constantFrom(...entries)
    .chain(([key, child]) =>
      fc
        .oneof({ weight: 5, arbitrary: replaceOneValue(child) }, invalidValueArbitrary)
        .map((value) =>
          Array.isArray(parent)
            ? entries.map(([index, item]) => (index === key ? value : item))
            : { ...Object.fromEntries(entries), [key]: value },
        ),
    );
}

function encodeUrlValue(value: unknown = ""): string {
  const text = typeof value === "string" ? value : JSON.stringify(value);
  return text.isWellFormed() ? encodeURIComponent(text) : ENCODED_LONE_SURROGATE;
}

function serializeRequest(pathTemplate: string, request: unknown) {
  const { params, query, body } = Object.fromEntries(listEntries(request));
  const paramsByName = new Map(listEntries(params));
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeUrlValue(paramsByName.get(name)),
  );
  const pairs = listEntries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`));
  return { url: `${path}?${pairs.join("&")}`, headers: {}, body: JSON.stringify(body) };
}

function createRequestSchema({ parameters, bodySchema }: OpenApiOperation) {
  function createPartSchema(location: "path" | "query") {
    const partParameters = parameters.filter((parameter) => parameter.in === location);
    if (partParameters.length === 0) return undefined;
    return {
      type: "object",
      properties: Object.fromEntries(partParameters.map(({ name, schema }) => [name, schema])),
      required: partParameters.filter(({ required }) => required).map(({ name }) => name),
    };
  }
  const params = createPartSchema("path");
  const query = createPartSchema("query");
  const properties = {
    ...(params && { params }),
    ...(query && { query }),
    ...(bodySchema && { body: bodySchema }),
  };
  return { type: "object", properties };
}

/** Variations of a valid request: edge values, one invalid value, a bad body or a bad header. */
export function createRequestArbitrary(operation: OpenApiOperation, validRequest: ValidRequest) {
  const storedIds = new Set(JSON.stringify(validRequest).match(UUID_PATTERN));
  const ids = [...storedIds, ...values.UNKNOWN_IDS];
  const edgeRequests = createSchemaArbitrary(
    createRequestSchema(operation),
    validRequest.request,
    ids,
  );
  const serializeVariation = (request: unknown) => serializeRequest(operation.path, request);
  const baseRequest = serializeVariation(validRequest.request);
  return fc.oneof(
    { weight: 10, arbitrary: edgeRequests.map(serializeVariation) },
    { weight: 8, arbitrary: edgeRequests.chain(replaceOneValue).map(serializeVariation) },
    fc.constantFrom(...values.UNREADABLE_BODIES).map((body) => ({ ...baseRequest, body })),
    fc.constantFrom(...values.INVALID_HEADERS).map((headers) => ({ ...baseRequest, headers })),
  );
}
