import { expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { getStudentInvoice } from "../../../../dev/factories/billing.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { createBilledStudent } from "../../../../test/billing.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { findOpenAccountForUpdate } from "../accounts/queries.ts";
import { replaceOwner } from "../ownership/service.ts";
import { editBillingSettings } from "./settingsService.ts";

const api = setUpTestApi();

const BANK_ACCOUNT = { bankName: "국민은행", accountNumber: "123-45-67890", holderName: "박원장" };

async function createStudentWithBankAccount() {
  const student = await createBilledStudent(api);
  await editBillingSettings(api, student.owner, { bankAccount: BANK_ACCOUNT });
  return student;
}

async function getFamilyInvoice(student) {
  const { id } = await getStudentInvoice(api, student);
  const path = `/children/${student.child.id}/invoices/${id}`;
  return (await api.as(student.parent).get(path).expect(200)).body;
}

it("clears the bank account when the owner changes", async () => {
  const student = await createStudentWithBankAccount();
  const successor = await createAcademyMember(api, student.academy.id, { role: "manager" });
  const account = await findOpenAccountForUpdate(api.db, student.academy.id);

  await runWithTransactionContext(api, (context) =>
    replaceOwner(context, "operator", account, successor.id),
  );

  expect((await getFamilyInvoice(student)).bankAccount).toBeNull();
});

it.each([
  ["notifies the owner when a manager changes the bank account", "999-99-99999", 1],
  ["notifies nobody when a manager saves the same bank account", BANK_ACCOUNT.accountNumber, 0],
])("%s", async (_description, accountNumber, expectedCount) => {
  const { academy } = await createStudentWithBankAccount();
  const manager = await createAcademyMember(api, academy.id, { role: "manager" });

  await api
    .as(manager)
    .patch(`/academies/${academy.id}/billing/settings`)
    .send({ bankAccount: { ...BANK_ACCOUNT, accountNumber } })
    .expect(204);

  expect(await listNotifiedUserIds(api, "staffChange")).toHaveLength(expectedCount);
});

it("records a repeated change of the settings once", async () => {
  const { owner } = await createStudentWithBankAccount();

  await editBillingSettings(api, owner, { bankAccount: BANK_ACCOUNT });

  expect(await listAuditEvents(api, "billingSettingsChanged")).toHaveLength(1);
});

it("clears the bank account when the account closes", async () => {
  const student = await createStudentWithBankAccount();

  await closeAccount(api, student.owner);

  expect((await getFamilyInvoice(student)).bankAccount).toBeNull();
});

it("returns isAccountClosed with a closed account's invoices", async () => {
  const { owner, parent, child } = await createBilledStudent(api);
  await closeAccount(api, owner);

  const { body } = await api.as(parent).get(`/children/${child.id}/invoices`);

  expect(body.items).toMatchObject([{ status: "unpaid", isAccountClosed: true }]);
});
