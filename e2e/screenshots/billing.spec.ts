import { addStudent, CURRENT_MONTH, listInvoices } from "../support/billing";
import { expect, test } from "../support/fixtures";
import { createOverdueFamily } from "../support/roster";
import { openSharedPdf } from "../support/sharedPdf";

test("the billing month", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Billing");
  await expect(page.getByText("강하린")).toBeAttached();
  await captureScreen("billing-month");
  await page.getByText(t("billing.month.chartLegend")).scrollIntoViewIfNeeded();
  await captureScreen("billing-month-chart");
  await app.pressButton(t("billing.reminder.open", { count: 3 }));
  await expect(page.getByText(t("billing.reminder.preview"))).toBeVisible();
  await captureScreen("billing-reminder");
});

test("an invoice and its receipt", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Billing");
  await page.getByRole("button", { name: "강하린" }).click();
  await expect(page.getByText(t("invoice.payments"), { exact: true })).toBeVisible();
  await captureScreen("billing-invoice");
  await app.pressButton(t("invoice.receipt.open"));
  const receiptPage = await openSharedPdf(page);
  await receiptPage.pdf({ path: test.info().outputPath("receipt.pdf"), format: "A4" });
  await receiptPage.close();
  await app.pressButton(t("invoice.menu.title"));
  await captureScreen("billing-invoice-menu");
  await page.getByRole("button", { name: t("studentFee.title") }).click();
  await expect(page.getByText(t("studentFee.total"))).toBeVisible();
  await captureScreen("billing-student-fee");
});

test("a first invoice", async ({ app, page, server, t, captureScreen }) => {
  const student = await addStudent(server, await server.createAcademyOwner("첫달수학학원"), {
    name: "Alexandria Catherine Montgomery-Kim",
    enrolledOn: `${CURRENT_MONTH}-19`,
    amountKRW: 12_345_678,
  });
  const [{ id: invoiceId }] = await listInvoices(server, student);
  await app.launch({ user: student.director });
  await app.openScreen("RosterEntry", { rosterEntryId: student.rosterEntry.id });
  await expect(page.getByText(t("studentFee.title"))).toBeAttached();
  await captureScreen("billing-proration");
  await app.pressButton(t("studentFee.charge.title"));
  await captureScreen("billing-charge");
  await app.openScreen("Invoice", { invoiceId });
  await app.pressButton(t("invoice.receivedPart"));
  await captureScreen("billing-payment");
});

test("a withdrawal's refund", async ({ app, page, server, t, captureScreen }) => {
  const student = await addStudent(server, await server.createAcademyOwner("정산수학학원"), {
    amountKRW: 280_000,
    paidMonth: CURRENT_MONTH,
  });
  await page.clock.setSystemTime(`${CURRENT_MONTH}-08T12:00+09:00`);
  await app.launch({ user: student.director });
  await app.openScreen("RosterStatus", {
    rosterEntryId: student.rosterEntry.id,
    status: "withdrawn",
  });
  await page.getByText(t("invoice.settlement.law")).scrollIntoViewIfNeeded();
  await captureScreen("billing-withdrawal");
});

test("the billing month without data", async ({
  app,
  page,
  server,
  t,
  captureScreen,
  captureLoadingAndError,
}) => {
  const { director } = await server.createAcademyOwner("새봄수학학원");
  await captureLoadingAndError("billing-month", "getBillingMonth", async () => {
    await app.launch({ user: director });
    await app.openScreen("Billing");
  });
  await page.unrouteAll();
  await app.pressButton(t("common.tryAgain"));
  await expect(page.getByText(t("billing.month.emptyTitle"))).toBeVisible();
  await captureScreen("billing-month-empty");
});

test("the billing settings", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: (await server.createAcademyOwner("설정수학학원")).director });
  await app.openScreen("BillingSettings");
  await expect(page.getByText(t("billing.bank.empty"))).toBeVisible();
  await captureScreen("billing-settings");
  await page.getByRole("button", { name: t("invoice.period") }).click();
  await captureScreen("billing-settings-period");
  await page.getByRole("radio", { name: t("billing.settings.period.paymentDay") }).click();
  await expect(page.getByText(t("billing.settings.periodChange.title"))).toBeVisible();
  await captureScreen("billing-settings-period-change");
});

test("the bank account", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("BillingSettings");
  await page.getByRole("button", { name: t("billing.bank.title") }).click();
  await captureScreen("billing-bank-account");
  await app.pressButton(t("common.delete"));
  await expect(page.getByText(t("billing.bank.deleteTitle"))).toBeVisible();
  await captureScreen("billing-bank-account-deletion");
});

test("a family's invoices", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy, parent, child } = await createOverdueFamily(server, "늘봄수학학원");
  await server.callApi(director, "updateBillingSettings", {
    path: { academyId: academy.id },
    body: {
      bankAccount: { bankName: "예시은행", accountNumber: "000-0000-000000", holderName: "박원장" },
    },
  });
  await app.launch({ user: parent });
  await app.openScreen("FamilyInvoices", { childId: child.id });
  const newestInvoice = page.getByRole("button", { name: academy.name }).first();
  await expect(newestInvoice).toBeVisible();
  await captureScreen("billing-family-list");
  await newestInvoice.click();
  await expect(page.getByText(t("billing.bank.copy"))).toBeVisible();
  await captureScreen("billing-family-invoice");
});
