import { expect, it } from "vitest";
import { searchQuerySchema } from "../../src/features/directory/academies/searchSchemas.ts";
import { searchAcademies } from "../../src/features/directory/academies/service.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

it.each([{ max: 150_000 }, { searchText: "람" }])(
  "returns an academy of version 1.0.0 in a search for %o",
  async (query) => {
    const { db } = await upgradeDatabase(await createReleaseDatabase("1.0.0"));

    const { totalCount } = await searchAcademies(db, searchQuerySchema.parse(query));

    expect(totalCount).toBe(1);
  },
);
