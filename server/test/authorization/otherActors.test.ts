import { expect, it } from "vitest";
import { dumpTables } from "../dumpTables.ts";
import { setUpTestApi } from "../testApi.ts";
import { coveredOperations, nestedOperations } from "./operations.ts";
import { prepareRequest } from "./prepareRequest.ts";
import { EVERYONE } from "./scenario.ts";

const api = setUpTestApi();

const restrictedOperations = coveredOperations.filter(
  ({ allowed }) => allowed.length < EVERYONE.length,
);

it.each(restrictedOperations)("$operationId rejects every other actor", async (operation) => {
  const { sendAs } = await prepareRequest(api, operation);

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
it.each(nestedOperations)(
  "$operationId does not reach a record through another academy or child",
  async (operation) => {
    const { scenario, sendAs } = await prepareRequest(api, operation);
    const tablesBefore = await dumpTables(api.db);

    const response = operation.allowed.includes("director")
      ? await sendAs("otherDirector", { academyId: scenario.otherAcademy.id })
      : await sendAs("otherParent", { childId: scenario.otherChild.id });

    expect(response.status).toBeOneOf([204, 403, 404]);
    expect(await dumpTables(api.db)).toEqual(tablesBefore);
  },
);
