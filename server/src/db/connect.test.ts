import { expect, inject, it } from "vitest";
import { replaceDatabaseName } from "../../dev/databases.ts";
import { runWithConnection } from "./connect.ts";

const connect = (databaseUrl) => runWithConnection(databaseUrl, () => Promise.resolve());
const getMissingDatabaseUrl = () =>
  replaceDatabaseName(inject("templateDatabaseUrl"), "missing_database");

it("names PostgreSQL's reason for a rejection", async () => {
  await expect(connect(getMissingDatabaseUrl())).rejects.toThrow(
    /^Cannot connect.*missing_database/,
  );
});

it("names a CA file that does not exist", async () => {
  const databaseUrl = new URL(getMissingDatabaseUrl());
  databaseUrl.searchParams.set("sslrootcert", "missing-ca.pem");

  await expect(connect(databaseUrl.href)).rejects.toThrow(/^Cannot connect.*missing-ca\.pem/);
});
