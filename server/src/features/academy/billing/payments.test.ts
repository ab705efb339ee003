import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { createPayment, getStudentInvoice } from "../../../../dev/factories/billing.ts";
import { createBilledStudent, listStudentInvoices, setDate } from "../../../../test/billing.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { changeRosterStatus } from "../roster/statusService.ts";
import { waiveInvoice } from "./itemService.ts";
import { purgeExpiredLedgersJob } from "./jobs.ts";
import { insertPayments } from "./paymentQueries.ts";
import { buildFullPayment } from "./paymentService.ts";

const api = setUpTestApi();

async function createInvoice(overrides) {
  const student = await createBilledStudent(api, overrides);
  const invoice = await getStudentInvoice(api, student);
  const path = `/academies/${student.academy.id}`;
  const client = api.as(student.director);
  return {
    ...student,
    invoice,
    path,
    client,
    postPayment: (fields, user = student.director) =>
      api
        .as(user)
        .post(`${path}/payments`)
        .send({ payments: [{ ...buildFullPayment(invoice), ...fields }] }),
    postReversal: (paymentId) =>
      client.post(`${path}/payment-reversals`).send({ paymentIds: [paymentId] }),
    readInvoice: async () => (await client.get(`${path}/invoices/${invoice.id}`).expect(200)).body,
    getAsParent: () =>
      api.as(student.parent).get(`/children/${student.child.id}/invoices/${invoice.id}`),
  };
}

describe("a payment", () => {
  it("leaves the rest of the balance unpaid", async () => {
    const { postPayment, readInvoice } = await createInvoice();

    await postPayment({ amountKRW: 200_000 }).expect(200);

    expect(await readInvoice()).toMatchObject({
      status: "unpaid",
      receivedKRW: 200_000,
      balanceKRW: 100_000,
    });
  });

  it("names its recorder as the academy does", async () => {
    const { academy, path, client, postPayment, readInvoice } = await createInvoice();
    const manager = await createAcademyMember(api, academy.id, { role: "manager" });
    await client.patch(`${path}/members/${manager.memberId}`).send({ name: "한 실장" });

    await postPayment({}, manager).expect(200);

    expect((await readInvoice()).payments).toMatchObject([{ recorderName: "한 실장" }]);
  });

  it("settles an unknown amount, which remains unknown", async () => {
    const { postPayment, readInvoice } = await createInvoice({ amountKRW: null });

    await postPayment().expect(200);

    expect(await readInvoice()).toMatchObject({
      status: "paid",
      amountKRW: null,
      payments: [{ amountKRW: null, method: null }],
    });
  });

  it.each([
    [{ amountKRW: 300_001 }, "amountExceedsInvoice"],
    [{ amountKRW: null }, "amountExceedsInvoice"],
    [{ kind: "refund" }, "amountExceedsInvoice"],
    [{ paidOn: "2027-01-09" }, "billingDateInFuture"],
  ])("rejects %j with %s", async (fields, code) => {
    const { postPayment } = await createInvoice();

    expect((await postPayment(fields)).body.code).toBe(code);
  });

  it("rejects another academy's invoice", async () => {
    const { postPayment } = await createInvoice();
    const { invoice } = await createInvoice();

    expect((await postPayment({ invoiceId: invoice.id })).status).toBe(404);
  });

  it("rejects the second of two members who record it at once", async () => {
    const student = await createInvoice();
    const manager = await createAcademyMember(api, student.academy.id, { role: "manager" });

    const response = await runDuringTransaction(
      api,
      (context) => createPayment(context, student, { amountKRW: 100_000 }),
      () => student.postPayment({ amountKRW: 100_000 }, manager),
    );

    expect(response.body.code).toBe("invoiceChanged");
  });

  it("returns the first result to a retried request", async () => {
    const { postPayment, readInvoice } = await createInvoice();
    const key = randomUUID();
    await postPayment({ amountKRW: 100_000 }).set("Idempotency-Key", key);

    const { body } = await postPayment({ amountKRW: 100_000 })
      .set("Idempotency-Key", key)
      .expect(200);

    expect((await readInvoice()).payments).toMatchObject([{ id: body.paymentIds[0] }]);
  });

  it("appears in the change record", async () => {
    const { postPayment, client, path } = await createInvoice();
    await postPayment();

    const { body } = await client.get(`${path}/changes?category=money`).expect(200);

    expect(body.items).toMatchObject([
      {
        title: "김민준 학생의 학원비를 받았어요",
        detail: "2027년 1월 · 300,000원",
        actorName: "박원장",
      },
    ]);
  });
});

describe("a receipt", () => {
  it("has the academy's next number", async () => {
    await createPayment(api, await createInvoice());
    const student = await createInvoice();

    await createPayment(api, student, { amountKRW: 100_000 });
    await createPayment(api, student);

    expect((await student.readInvoice()).payments.map(({ receipt }) => receipt.number)).toEqual([
      1, 2,
    ]);
  });

  it("keeps its issuer after the academy is renamed", async () => {
    const student = await createInvoice();
    await createPayment(api, student);

    await api.db.query("UPDATE academies SET name = '새이름학원'");

    expect((await student.getAsParent()).body.payments).toMatchObject([
      { receipt: { academyName: student.academy.name, issuerName: "박원장" } },
    ]);
  });
});

describe("a reversal", () => {
  it("restores the balance once when it is repeated", async () => {
    const student = await createInvoice();
    const paymentId = await createPayment(api, student);

    await student.postReversal(paymentId).expect(204);
    await student.postReversal(paymentId).expect(204);

    expect(await student.readInvoice()).toMatchObject({
      balanceKRW: 300_000,
      payments: [{ isReversed: true }],
    });
  });

  it("hides the payment from the family", async () => {
    const student = await createInvoice();

    await student.postReversal(await createPayment(api, student));

    expect((await student.getAsParent()).body.payments).toEqual([]);
  });

  it("rejects a payment that was refunded", async () => {
    const student = await createInvoice();
    const paymentId = await createPayment(api, student);
    await waiveInvoice(api, student.owner, student.invoice.id, {
      amountKRW: 50_000,
      expectedBalanceKRW: 0,
      label: null,
    });
    await createPayment(api, student, { kind: "refund", amountKRW: 50_000 });

    expect((await student.postReversal(paymentId)).body.code).toBe("paymentRefunded");
  });
});

describe("the database", () => {
  it.each([
    "UPDATE payments SET amount_krw = 1",
    "DELETE FROM roster_entries",
    "INSERT INTO invoice_items (invoice_id, kind, amount_krw, created_at) SELECT id, 'waiver', -300001, now() FROM invoices",
    "INSERT INTO invoice_items (invoice_id, kind, amount_krw, created_at) SELECT id, 'tuition', 1000, now() FROM invoices",
  ])("rejects %s", async (statement) => {
    await createPayment(api, await createInvoice());

    await expect(api.db.query(statement)).rejects.toMatchObject({
      code: expect.stringMatching(/^23/),
    });
  });

  it("rejects a payment above the balance", async () => {
    const { owner, invoice } = await createInvoice();
    const row = {
      ...buildFullPayment(invoice),
      id: randomUUID(),
      amountKRW: 300_001,
      paidOn: "2027-01-08",
      receiptNumber: 1,
    };

    await expect(insertPayments(api.db, owner, [row], api.clock.now())).rejects.toMatchObject({
      code: "23514",
    });
  });
});

describe("an entry with payments", () => {
  it("cannot be deleted", async () => {
    const student = await createInvoice();
    await createPayment(api, student);

    const { body } = await student.client.delete(
      `${student.path}/roster/${student.rosterEntry.id}`,
    );

    expect(body.code).toBe("rosterEntryHasPayments");
  });

  it.each([
    ["withdrawn", "2032-01-08", 1],
    ["withdrawn", "2032-01-09", 0],
    ["paused", "2032-01-09", 1],
  ])("that is %s has, on %s, %i invoices", async (status, date, invoiceCount) => {
    const student = await createInvoice();
    await createPayment(api, student);
    await changeRosterStatus(api, student.owner, {
      rosterEntryId: student.rosterEntry.id,
      status,
      fromDate: "2027-02-01",
    });
    setDate(api, date);

    await purgeExpiredLedgersJob.execute({}, api);

    expect(await listStudentInvoices(api, student)).toHaveLength(invoiceCount);
  });
});
