import { describe, expect, it } from "vitest";
import { assignAcademyOwner, closeAccount } from "../../dev/factories/academyOwners.ts";
import { dumpTables } from "../dumpTables.ts";
import { setUpTestApi } from "../testApi.ts";
import { resolveActor } from "./actors.ts";
import { casesByOperationId, createValidRequest, operations } from "./operations.ts";
import { EVERYONE, MEMBERS } from "./scenario.ts";

const api = setUpTestApi();

const coveredOperations = operations.filter((operation) => operation.allowed);

async function prepareRequest(operation) {
  const { scenario, request } = await createValidRequest(api, operation);

  function send(client, paramOverrides = {}) {
    const values = { ...request.params, ...paramOverrides };
    const url = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) => values[name]);
    return client[operation.method](url).query(request.query).send(request.body);
  }

  async function sendAs(actorName, paramOverrides) {
    if (actorName === "guest") return send(api.guest, paramOverrides);
    return send(api.as(await resolveActor(api, scenario, actorName)), paramOverrides);
  }
  return { scenario, send, sendAs };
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

it.each(restrictedOperations)("$operationId rejects every other actor", async (operation) => {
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
  ({ path, allowed }) =>
    /\{(academyId|childId)\}.*\{\w+Id\}/.test(path) && !allowed.includes("otherParent"),
);

it.each(nestedOperations)(
  "$operationId does not reach a record through another academy or child",
  async (operation) => {
    const { scenario, sendAs } = await prepareRequest(operation);
    const tablesBefore = await dumpTables(api.db);

    const response = operation.allowed.includes("director")
      ? await sendAs("otherDirector", { academyId: scenario.otherAcademy.id })
      : await sendAs("otherParent", { childId: scenario.otherChild.id });

    expect(response.status).toBeOneOf([204, 403, 404]);
    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  },
);

describe("a closed academy account", () => {
  const memberOperations = coveredOperations.filter(({ allowed }) =>
    allowed.every((actorName) => MEMBERS.includes(actorName)),
  );

  it.each(memberOperations)("$operationId rejects its former members", async (operation) => {
    const { scenario, send } = await prepareRequest(operation);
    const members = [];
    for (const actorName of operation.allowed)
      members.push(await resolveActor(api, scenario, actorName));

    await closeAccount(api, scenario.owner);

    for (const member of members) expect((await send(api.as(member))).status).toBe(403);
  });

  // These records belong to the public listing, not to the account.
  const LISTING_RECORD_PATTERN = /\/(instructors|listing-reports)\//;

  it.each(
    memberOperations.filter(
      (operation) =>
        nestedOperations.includes(operation) && !LISTING_RECORD_PATTERN.test(operation.path),
    ),
  )("$operationId does not reach its records for the listing's next owner", async (operation) => {
    const { scenario, sendAs } = await prepareRequest(operation);
    await closeAccount(api, scenario.owner);
    await assignAcademyOwner(api, scenario.academy.id, scenario.otherDirector.id);
    const tablesBefore = await dumpTables(api.db);

    const response = await sendAs("otherDirector");

    expect(response.status).toBeOneOf([204, 404]);
    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  });
});
