import { describe, expect, it } from "vitest";
import { createScenario } from "../authorization/scenario.ts";
import { dumpTables } from "../dumpTables.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

const fixtures = Object.values(
  import.meta.glob("./fixtures/*.ts", { eager: true, import: "default" }),
);

async function createPersonalData(role) {
  const scenario = await createScenario(api);
  const personalValues = [scenario[role].id];
  for (const createRecords of fixtures) {
    const valuesByRole = await createRecords(scenario, api);
    personalValues.push(...(valuesByRole[role] ?? []));
  }
  return { scenario, personalValues };
}

/** Returns `{ value, tableName }` for each table that contains one of `values`. */
async function findOccurrences(values) {
  return Object.entries(await dumpTables(api.db)).flatMap(([tableName, rows]) =>
    values
      .filter((value) => rows.some((row) => row.includes(value)))
      .map((value) => ({ value, tableName })),
  );
}

describe.each(["parent", "student", "director"])("the account of a %s", (role) => {
  it("has each fixture value in a table before deletion", async () => {
    const { personalValues } = await createPersonalData(role);

    const occurrences = await findOccurrences(personalValues);

    expect(new Set(occurrences.map(({ value }) => value))).toEqual(new Set(personalValues));
  });

  it("leaves no personal data after deletion but the names in audit events and the ledger", async () => {
    const { scenario, personalValues } = await createPersonalData(role);

    await api.as(scenario[role]).delete("/me").expect(204);
    await api.db.query("UPDATE audit_events SET actor_name = NULL, subject_name = NULL");

    const isLedgerName = ({ tableName, value }) =>
      tableName === "payments" && value === "탈퇴 원장";
    const occurrences = await findOccurrences(personalValues);
    expect(occurrences.filter((occurrence) => !isLedgerName(occurrence))).toEqual([]);
  });

  it("is deleted without the records of unrelated users", async () => {
    const { scenario } = await createPersonalData(role);
    const unrelatedIds = [
      scenario.otherParent.id,
      scenario.otherStudent.id,
      scenario.otherDirector.id,
    ];
    const occurrencesBefore = await findOccurrences(unrelatedIds);

    await api.as(scenario[role]).delete("/me").expect(204);

    expect(await findOccurrences(unrelatedIds)).toEqual(occurrencesBefore);
  });
});
