import { readFile } from "node:fs/promises";
import { addStudent, CURRENT_MONTH, listInvoices } from "./support/billing";
import { expect, test } from "./support/fixtures";
import { createRosterFamily } from "./support/roster";
import type { ServerDriver } from "./support/ServerDriver";
import { openSharedPdf } from "./support/sharedPdf";

test(
  "a partial payment leaves the rest due",
  { tag: "@billing" },
  async ({ app, page, server }) => {
    const student = await addStudent(server, await server.createAcademyOwner("분납수학학원"));
    const [{ id: invoiceId }] = await listInvoices(server, student);
    await app.launch({ user: student.director });
    await app.openScreen("Invoice", { invoiceId });

    await app.pressButton("Partial");
    await page.getByLabel("Amount received").fill("200000");
    await app.pressButton("Record payment");

    await expect(page.getByRole("button", { name: "₩100,000 received" })).toBeVisible();
  },
);

test(
  "a parent receives the receipt of a payment",
  { tag: "@billing" },
  async ({ app, page, server }) => {
    const family = await createRosterFamily(server, "<b>영수증</b>수학학원");
    const [{ id: invoiceId }] = await listInvoices(server, family);
    await server.callApi(family.director, "recordPayments", {
      path: { academyId: family.academy.id },
      body: {
        payments: [
          {
            invoiceId,
            kind: "payment",
            amountKRW: 200_000,
            expectedBalanceKRW: 300_000,
            method: "card",
          },
        ],
      },
    });
    await app.launch({ user: family.parent });
    await app.openScreen("FamilyInvoices", { childId: family.child.id });

    await page.getByRole("button", { name: /invoice.*₩100,000/ }).click();
    await app.pressButton("Receipt");

    await expect((await openSharedPdf(page)).locator("body")).toContainText(
      /No\. 000001.*₩200,000.*Card.*<b>영수증<\/b>수학학원/s,
    );
  },
);

test(
  "a discount changes the chosen month after a confirmation",
  { tag: "@billing" },
  async ({ app, page, server }) => {
    const student = await addStudent(server, await server.createAcademyOwner("할인수학학원"));
    await app.launch({ user: student.director });
    await app.openScreen("StudentFee", {
      rosterEntryId: student.rosterEntry.id,
      fromMonth: CURRENT_MONTH,
    });
    await app.pressButton("Discount");
    await page.getByLabel("Item name").fill("Sibling");
    await page.getByLabel("Percentage").fill("10");

    await app.pressButton("Save");
    await expect(page.getByText("₩300,000 → ₩270,000")).toBeVisible();
    await app.pressButton("Apply");

    await expect.poll(() => listInvoices(server, student)).toMatchObject([{ amountKRW: 270_000 }]);
  },
);

test(
  "paying a second overdue student leaves the first one's next month unpaid",
  { tag: "@billing" },
  async ({ app, page, server }) => {
    const owner = await server.createAcademyOwner("미납수학학원");
    const first = await addStudent(server, owner, { name: "강하린" });
    const second = await addStudent(server, owner, { name: "오수아" });
    await server.callApi(owner.director, "addCharge", {
      path: { academyId: owner.academy.id },
      body: {
        rosterEntryIds: [first.rosterEntry.id, second.rosterEntry.id],
        kind: "arrears",
        month: "2026-03",
        label: "3월 학원비",
        amountKRW: 280_000,
      },
    });
    await app.launch({ user: owner.director });
    await app.openScreen("Roster", { filter: "unpaid" });

    for (const name of ["강하린", "오수아"]) {
      const checkbox = page.getByRole("checkbox", { name: `Select ${name}`, includeHidden: true });
      await checkbox.click();
      await app.pressButton("Mark paid");
      await app.pressButton("Record 1 payment");
      await expect(checkbox).toBeHidden();
    }

    expect(await listInvoices(server, first)).toMatchObject([
      { status: "paid" },
      { status: "unpaid" },
    ]);
  },
);

test.describe("a student who has paid", { tag: "@refund" }, () => {
  const WITHDRAWAL_DATE = `${CURRENT_MONTH}-05`;

  async function addPaidStudent(server: ServerDriver) {
    const owner = await server.createAcademyOwner("환불수학학원");
    return addStudent(server, owner, { paidMonth: CURRENT_MONTH });
  }

  test("is offered a withdrawal with its refund instead of a deletion", async ({
    app,
    page,
    server,
  }) => {
    const student = await addPaidStudent(server);
    await page.clock.setSystemTime(`${WITHDRAWAL_DATE}T12:00+09:00`);
    await app.launch({ user: student.director });
    await app.openScreen("RosterEntry", { rosterEntryId: student.rosterEntry.id });
    await page.getByText("Paid", { exact: true }).waitFor();

    await app.pressButton("Delete student");
    await app.pressButton("Withdraw");

    await expect(page.getByText("2/3 of ₩300,000")).toBeVisible();
    await expect(page.getByText(/^By \w+ 9$/)).toBeVisible();
  });

  test("has no balance after the refund of a withdrawal is recorded", async ({
    app,
    page,
    server,
  }) => {
    const student = await addPaidStudent(server);
    const rosterEntryId = student.rosterEntry.id;
    await server.callApi(student.director, "changeRosterStatus", {
      path: { academyId: student.academy.id, rosterEntryId },
      body: { status: "withdrawn", fromDate: WITHDRAWAL_DATE },
    });
    await app.launch({ user: student.director });
    await app.openScreen("RosterEntry", { rosterEntryId });

    await page.getByRole("button", { name: /To refund/ }).click();
    await app.pressButton("₩200,000 refunded");
    await app.pressButton("Record refund");

    await expect
      .poll(() => listInvoices(server, student))
      .toMatchObject([{ receivedKRW: 300_000, refundedKRW: 200_000, balanceKRW: 0 }]);
  });
});

test(
  "the owner shares the academy's workbook",
  { tag: "@export" },
  async ({ app, page, server }) => {
    await app.launch({ user: await server.getSampleUser("director") });
    await app.openScreen("Billing");
    await app.pressButton("Export records");

    const [download] = await Promise.all([
      page.waitForEvent("download"),
      app.pressButton("Export"),
    ]);

    const workbookPath = test.info().outputPath(download.suggestedFilename());
    await download.saveAs(workbookPath);
    expect(await readFile(workbookPath, "latin1")).toContain("xl/worksheets/sheet5.xml");
  },
);
