import { expect, it } from "vitest";
import { setUpTestApi } from "../testApi.ts";
import { casesByOperationId, coveredOperations, operations } from "./operations.ts";
import { prepareRequest } from "./prepareRequest.ts";

const api = setUpTestApi();

it("has a case for each operation in the OpenAPI file", () => {
  const operationIds = operations.map((operation) => operation.operationId);

  expect(Object.keys(casesByOperationId).toSorted()).toEqual(operationIds.toSorted());
});

const readOperations = coveredOperations.filter(({ method }) => method === "get");

it.each(readOperations)("$operationId succeeds for every allowed actor", async (operation) => {
  const { sendAs } = await prepareRequest(api, operation);

  for (const actorName of operation.allowed) {
    const response = await sendAs(actorName);
    expect(response.ok ? "success" : response.body, `actorName: ${actorName}`).toBe("success");
  }
});

// A write can delete its record or use up its code, so each actor has a scenario of its own.
const writeRows = coveredOperations
  .filter(({ method }) => method !== "get")
  .flatMap((operation) => operation.allowed.map((actorName) => ({ ...operation, actorName })));

it.each(writeRows)("$operationId succeeds for $actorName", async (row) => {
  const { sendAs } = await prepareRequest(api, row);

  const response = await sendAs(row.actorName);

  expect(response.ok ? "success" : response.body).toBe("success");
});
