import { expect, it } from "vitest";
import { assignAcademyOwner, closeAccount } from "../../dev/factories/academyOwners.ts";
import { dumpTables } from "../dumpTables.ts";
import { setUpTestApi } from "../testApi.ts";
import { resolveActor } from "./actors.ts";
import { coveredOperations, nestedOperations } from "./operations.ts";
import { prepareRequest } from "./prepareRequest.ts";
import { MEMBERS } from "./scenario.ts";

const api = setUpTestApi();

const memberOperations = coveredOperations.filter(({ allowed }) =>
  allowed.every((actorName) => MEMBERS.includes(actorName)),
);

it.each(memberOperations)("$operationId rejects its former members", async (operation) => {
  const { scenario, send } = await prepareRequest(api, operation);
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
  const { scenario, sendAs } = await prepareRequest(api, operation);
  await closeAccount(api, scenario.owner);
  await assignAcademyOwner(api, scenario.academy.id, scenario.otherDirector.id);
  const tablesBefore = await dumpTables(api.db);

  const response = await sendAs("otherDirector");

  expect(response.status).toBeOneOf([204, 404]);
  expect(await dumpTables(api.db)).toEqual(tablesBefore);
});
