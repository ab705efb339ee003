import { describe, expect, it } from "vitest";
import { dumpTables } from "../dumpTables.ts";
import { setUpTestApi } from "../testApi.ts";
import { casesByOperationId, createValidRequest, operations } from "./operations.ts";
import { EVERYONE } from "./scenario.ts";

const api = setUpTestApi();

const coveredOperations = operations.filter((operation) => operation.allowed);

async function prepareRequest(operation) {
  const { scenario, request } = await createValidRequest(api, operation);

  function sendAs(actorName, paramOverrides = {}) {
    const values = { ...request.params, ...paramOverrides };
    const client = actorName === "guest" ? api.guest : api.as(scenario[actorName]);
    const url = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) => values[name]);
    return client[operation.method](url).query(request.query).send(request.body);
  }
  return { scenario, sendAs };
}

it("has a case for each operation in the OpenAPI file", () => {
  const operationIds = operations.map((operation) => operation.operationId);

  expect(Object.keys(casesByOperationId).toSorted()).toEqual(operationIds.toSorted());
});

describe("allowed actors", () => {
  const rows = coveredOperations.flatMap((operation) =>
    operation.allowed.map((actorName) => ({ ...operation, actorName })),
  );

  it.each(rows)("$operationId succeeds for $actorName", async (row) => {
    const { sendAs } = await prepareRequest(row);

    const response = await sendAs(row.actorName);

    expect(response.ok ? "success" : response.body).toBe("success");
  });
});

const restrictedOperations = coveredOperations.filter(
  ({ allowed }) => allowed.length < EVERYONE.length,
);

it.each(restrictedOperations)("$operationId refuses every other actor", async (operation) => {
  const { sendAs } = await prepareRequest(operation);

  for (const actorName of EVERYONE.filter((name) => !operation.allowed.includes(name))) {
    const { status } = await sendAs(actorName);
    const expectedStatuses = actorName === "guest" ? [401] : [403, 404];
    expect({ actorName, status }).toEqual({
      actorName,
      status: expect.toBeOneOf(expectedStatuses),
    });
  }
});

// A caller passes the access policy with their own academyId or childId, and names a record of ours.
const nestedOperations = coveredOperations.filter(
  ({ path, allowed }) => /\{(academyId|childId)\}.*\{\w+Id\}/.test(path) && allowed.length === 1,
);

it.each(nestedOperations)(
  "$operationId does not reach a record through another academy or child",
  async (operation) => {
    const { scenario, sendAs } = await prepareRequest(operation);
    const tablesBefore = await dumpTables(api.db);

    const response =
      operation.allowed[0] === "director"
        ? await sendAs("otherDirector", { academyId: scenario.otherAcademy.id })
        : await sendAs("otherParent", { childId: scenario.otherChild.id });

    expect(response.status).toBeOneOf([204, 403, 404]);
    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  },
);
