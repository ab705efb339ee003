import type { Context } from "../../src/dependencies.ts";
import { createAcademyOwner } from "./academyOwners.ts";
import { createEntranceCode, ENTRANCE_POSITION } from "./attendance.ts";
import { createFamily } from "./families.ts";
import { createRosterEntry } from "./roster.ts";

/** Creates an academy with `familyCount` linked families, and the body of an accepted scan. */
export async function createScanningClass(
  context: Pick<Context, "db" | "clock" | "settings">,
  familyCount: number,
) {
  const { director, academy } = await createAcademyOwner(context);
  const scan = { ...(await createEntranceCode(context, academy.id)), ...ENTRANCE_POSITION };
  const families = [];
  while (families.length < familyCount) {
    const family = await createFamily(context);
    const rosterEntry = await createRosterEntry(context, academy.id, { childId: family.child.id });
    families.push({ ...family, rosterEntry });
  }
  return { director, academy, scan, families };
}

export type ScanningClass = Awaited<ReturnType<typeof createScanningClass>>;
