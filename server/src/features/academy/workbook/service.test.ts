import { describe, expect, it } from "vitest";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createVisits } from "../../../../dev/factories/attendance.ts";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { createAssessment } from "../../../../dev/factories/inbox.ts";
import { createBilledStudent } from "../../../../test/billing.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { readWorkbookRecords } from "../../../../test/readWorkbookRecords.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { exportClosedLedger, exportRecords } from "./service.ts";

const api = setUpTestApi();

const readExport = async ({ owner }) => readWorkbookRecords(await exportRecords(api, owner, "en"));

describe("exportRecords", () => {
  it("keeps a formula, markup and a phone number's leading zero as text", async () => {
    const student = await createBilledStudent(api, {
      name: "=1+1",
      note: '<b>&"메모"',
      contacts: [{ relation: "mother", phone: "01000000123" }],
    });

    expect((await readExport(student)).Students).toMatchObject([
      { Name: "=1+1", Note: '<b>&"메모"', "Mother's phone": "01000000123" },
    ]);
  });

  it("lists each session's status under its day", async () => {
    const family = await createClassFamily(api);
    await createVisits(api, family.entryKey, ["2027-01-04"]);

    expect((await readExport(family)).Attendance).toMatchObject([
      { Month: "2027-01", Present: 1, 4: expect.stringMatching(/^Present \d\d:\d\d/) },
    ]);
  });

  it("lists grades", async () => {
    const student = await createBilledStudent(api);
    await createAssessment(api, student);

    expect((await readExport(student)).Grades).toMatchObject([{ Name: "김민준", Score: 87 }]);
  });

  it("writes no number for an unknown amount", async () => {
    const student = await createBilledStudent(api, { amountKRW: null });
    await createPayment(api, student);

    expect((await readExport(student))["Income ledger"]).toMatchObject([
      { Amount: "No amount", Method: null },
    ]);
  });

  it("omits a payment that commits between the two ledger sheets", async () => {
    const student = await createBilledStudent(api);

    const workbook = await runDuringTransaction(
      api,
      async (context) => {
        await createPayment(context, student);
        await context.db.query("LOCK TABLE payments");
      },
      () => readExport(student),
    );

    expect(workbook).toMatchObject({ Invoices: [{ Received: 0 }], "Income ledger": [] });
  });

  it("omits another academy's payments", async () => {
    await createPayment(api, await createBilledStudent(api));

    expect((await readExport(await createBilledStudent(api)))["Income ledger"]).toEqual([]);
  });
});

describe("exportClosedLedger", () => {
  it("returns only the ledger", async () => {
    const student = await createBilledStudent(api);
    await createPayment(api, student);
    await closeAccount(api, student.owner);

    const workbook = await readWorkbookRecords(
      await exportClosedLedger(api, student.owner.accountId),
    );

    expect(workbook).toEqual({
      청구서: [expect.objectContaining({ 상태: "완납" })],
      "수입 장부": [expect.objectContaining({ 이름: "김민준", 금액: 300_000 })],
    });
  });

  it("rejects an open account", async () => {
    const { owner } = await createBilledStudent(api);

    await expect(exportClosedLedger(api, owner.accountId)).rejects.toThrow("is not a closed");
  });
});
