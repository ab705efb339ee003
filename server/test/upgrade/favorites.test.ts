import { expect, it } from "vitest";
import { listFavorites } from "../../src/features/directory/favorites/service.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

it.each(["1.0.0", "1.1.0"])("lists a favorite of %s with an empty selection", async (release) => {
  const database = await createReleaseDatabase(release);
  const { rows } = await database.db.query("SELECT user_id, academy_id FROM favorites LIMIT 1");

  const { db } = await upgradeDatabase(database);

  expect(await listFavorites(db, rows[0].user_id)).toContainEqual(
    expect.objectContaining({ id: rows[0].academy_id, priceSelection: {} }),
  );
});
