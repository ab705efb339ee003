import { SHARED_POSITION } from "../dev/factories/locationShares.ts";
import { childLocationSchema } from "../src/features/family/safety/schemas.ts";
import { dumpTables } from "./dumpTables.ts";
import type { TestApi } from "./testApi.ts";

interface Family {
  parent: { token: string };
  child: { id: string };
}

export async function readLocation(api: TestApi, { parent, child }: Family) {
  const response = await api.as(parent).get(`/children/${child.id}/location`).expect(200);
  return childLocationSchema.strict().parse(response.body);
}

/** Whether any table holds the latitude of SHARED_POSITION. */
export async function isPositionStored(api: TestApi) {
  return JSON.stringify(await dumpTables(api.db)).includes(String(SHARED_POSITION.lat));
}
