import { subDays } from "date-fns";
import sql from "sql-template-tag";
import { queryRows } from "../../src/db/query.ts";
import { insertFavorite } from "../../src/features/directory/favorites/queries.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

/** The sample parent saved the sample academy and three others in their neighborhood. */
export async function loadSampleFavorites({ db, clock }: FactoryContext): Promise<void> {
  const { parent } = SAMPLE_USERS;
  const academies = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM academies WHERE dong = ${parent.dong}
      ORDER BY id <> ${SAMPLE_ACADEMY_ID}, md5(name) LIMIT 4`,
  );
  for (const [index, academy] of academies.entries()) {
    await insertFavorite(db, parent.id, academy.id, subDays(clock.now(), index));
  }
}
