// Writes the app's API types, endpoint table, field limits and enum values from server/openapi.json,
// and its offline copy of the server's legal texts.
import { readFile, writeFile } from "node:fs/promises";
import openapiTypescript, { astToString } from "openapi-typescript";
import { LEGAL_TEXTS } from "../server/src/domain/legalTexts/legalTexts.ts";
import { TERMS_VERSION } from "../server/src/domain/termsVersion.ts";

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  enum?: string[];
  maxLength?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  pattern?: string;
}

interface Operation {
  operationId: string;
  requestBody?: { content: { "application/json": { schema: JsonSchema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

const documentText = await readFile("server/openapi.json", "utf8");
// eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- openapiTypescript validates the same text below.
const document: OpenApiDocument = JSON.parse(documentText);

/** Returns the upper bound of each field below `schema`, by dotted path without array indexes. */
function collectLimits(schema: JsonSchema, path: string[] = []): [string, number][] {
  const referencedSchema = document.components.schemas[schema.$ref?.split("/").at(-1) ?? ""];
  if (referencedSchema) return collectLimits(referencedSchema, path);

  const variants = [schema.items ?? [], schema.anyOf ?? [], schema.oneOf ?? []].flat();
  const limits = [
    ...variants.flatMap((variant) => collectLimits(variant, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      collectLimits(property, [...path, name]),
    ),
  ];
  const ownLimit = schema.maxLength ?? schema.maxItems ?? schema.maximum;
  return ownLimit === undefined ? limits : [...limits, [path.join("."), ownLimit]];
}

async function writeApiFile(
  fileName: string,
  source: string,
  inputPath = "server/openapi.json",
): Promise<void> {
  const header = `// Generated from ${inputPath} by \`npm run generate:api\`. Do not edit.`;
  await writeFile(`src/api/${fileName}`, `${header}\n\n${source}`);
}

function formatConstant(name: string, entries: [string, object][]): string {
  const lines = entries.map(([key, value]) => `  ${key}: ${JSON.stringify(value)},\n`);
  return `export const ${name} = {\n${lines.join("")}} as const;\n`;
}

const endpoints: [string, object][] = [];
const fieldLimits: [string, object][] = [];
for (const [path, operationsByMethod] of Object.entries(document.paths)) {
  for (const [method, { operationId, requestBody }] of Object.entries(operationsByMethod)) {
    endpoints.push([operationId, { method, path }]);
    const limits = collectLimits(requestBody?.content["application/json"].schema ?? {});
    if (limits.length > 0) fieldLimits.push([operationId, Object.fromEntries(limits)]);
  }
}

const enumValues: [string, object][] = [];
const valueRules: [string, object][] = [];
for (const [name, schema] of Object.entries(document.components.schemas)) {
  if (schema.enum) enumValues.push([name, schema.enum]);
  const { minimum, pattern } = schema;
  if (minimum !== undefined || pattern) valueRules.push([name, { minimum, pattern }]);
}

const typeDeclarations = await openapiTypescript(documentText, { defaultNonNullable: false });
await writeApiFile("schema.ts", astToString(typeDeclarations));
await writeApiFile("endpoints.ts", formatConstant("endpoints", endpoints));
await writeApiFile(
  "fieldLimits.ts",
  `${formatConstant("fieldLimits", fieldLimits)}\n${formatConstant("valueRules", valueRules)}`,
);
await writeApiFile("enumValues.ts", formatConstant("enumValues", enumValues));
await writeApiFile(
  "legalTexts.ts",
  `export const TERMS_VERSION = "${TERMS_VERSION}";\n\n` +
    `export const legalTexts = ${JSON.stringify(LEGAL_TEXTS, null, 2)};\n`,
  "server/src/domain/legalTexts",
);
