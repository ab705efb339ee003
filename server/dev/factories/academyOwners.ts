import { createAcademy, type AcademyFields } from "./academies.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";
import { createUser } from "./users.ts";

export async function assignAcademyOwner(
  context: FactoryContext,
  academyId: string,
  userId: string,
) {
  await insertRow(context.db, "academy_owners", {
    academyId,
    userId,
    verifiedAt: context.clock.now(),
  });
}

/** Creates an academy and the director who is its verified owner. */
export async function createAcademyOwner(
  context: FactoryContext,
  academyOverrides: Partial<AcademyFields> = {},
) {
  const director = await createUser(context, { role: "director", displayName: "박원장" });
  const academy = await createAcademy(context, academyOverrides);
  await assignAcademyOwner(context, academy.id, director.id);
  return { director, academy };
}
