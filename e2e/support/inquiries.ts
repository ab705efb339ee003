import type { RequestBody } from "../../src/api/types";
import type { ServerDriver } from "./ServerDriver";

/** Creates a director whose academy has one inquiry in stage new. */
export async function createReceivedInquiry(
  server: ServerDriver,
  academyName: string,
  overrides: Partial<RequestBody<"sendInquiry">> = {},
) {
  const { director, academy } = await server.createAcademyOwner(academyName);
  const parent = await server.createUser("parent");
  await server.callApi(parent, "sendInquiry", {
    path: { academyId: academy.id },
    body: {
      name: "Harin",
      phone: "01000000351",
      childGrade: "middle2",
      message: "Is there an evening class?",
      ...overrides,
    },
  });
  return { director, academy, parent };
}
