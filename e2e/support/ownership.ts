import type { ServerDriver } from "./ServerDriver";
import { getTestRegistry } from "./verification";

/** Creates an owned academy that the test business verifies without the operator. */
export async function createVerifiedAcademy(server: ServerDriver, name: string) {
  const { numbers, representativeName, openingDate } = await getTestRegistry(server);
  const academy = await server.postDevRoute<{ id: string; name: string }>("/verifiable-academies", {
    name,
  });
  const director = await server.createUser("director");
  await server.callApi(director, "submitVerification", {
    body: { academyId: academy.id, businessNo: numbers.matching, representativeName, openingDate },
  });
  return { director, academy };
}
