import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { insertRow } from "../../dev/factories/insertRow.ts";
import { createDatabaseOf1_2_0, upgradeDatabase } from "./releaseDatabase.ts";

it("makes a paid mark of 1.2.0 cover the one-time costs of its own month", async () => {
  const database = await createDatabaseOf1_2_0();
  const enrollmentId = (await database.db.query("SELECT id FROM enrollments LIMIT 1")).rows[0].id;
  const costs = [
    { month: "2030-01", amountKRW: 30_000, isDiscount: false },
    { month: "2030-01", amountKRW: 5_000, isDiscount: true },
    { month: "2030-03", amountKRW: 70_000, isDiscount: false },
  ];
  for (const cost of costs) {
    await insertRow(database.db, "one_time_costs", {
      enrollmentId,
      id: randomUUID(),
      label: "교재",
      ...cost,
    });
  }
  for (const month of ["2030-01", "2030-02"]) {
    await insertRow(database.db, "paid_months", { enrollmentId, month, paidOn: `${month}-05` });
  }

  const { db } = await upgradeDatabase(database);

  const { rows } = await db.query("SELECT month, one_time_krw FROM paid_months ORDER BY month");
  expect(rows).toEqual([
    { month: "2030-01", one_time_krw: 25_000 },
    { month: "2030-02", one_time_krw: 0 },
  ]);
});
