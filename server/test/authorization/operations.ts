/// <reference types="vite/client" />
import { openApiOperations } from "../openApiDocument.ts";
import type { TestApi } from "../testApi.ts";
import { createScenario, type AuthorizationCases } from "./scenario.ts";

const caseFiles = import.meta.glob<AuthorizationCases>("./cases/*.ts", {
  eager: true,
  import: "default",
});

export const casesByOperationId = Object.fromEntries(
  Object.values(caseFiles).flatMap((cases) => Object.entries(cases)),
);

/** Each operation in the OpenAPI file, with its case if it has one. */
export const operations = openApiOperations.map((operation) => ({
  ...operation,
  ...casesByOperationId[operation.operationId],
}));

export type Operation = (typeof operations)[number];

export const coveredOperations = operations.filter((operation) => operation.allowed);

/** The operations on a private record whose path also names its academy or child. */
export const nestedOperations = coveredOperations.filter(
  ({ path, allowed }) =>
    /\{(academyId|childId)\}.*\{\w+Id\}/.test(path) && !allowed?.includes("otherParent"),
);

/** Creates a scenario, and a request that succeeds in it for the operation's allowed actors. */
export async function createValidRequest(api: TestApi, operation: Operation) {
  const scenario = await createScenario(api);
  const { params, query = {}, body } = (await operation.createRequest?.(scenario, api)) ?? {};
  const defaultParams = { academyId: scenario.academy.id, childId: scenario.child.id };
  return { scenario, request: { params: { ...defaultParams, ...params }, query, body } };
}
