import { expect, it } from "vitest";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setDate } from "../../../../test/billing.ts";
import { listPushes } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { getDayInMonth } from "../../../time/seoulTime.ts";
import { sendDueRemindersJob } from "./jobs.ts";
import { sendReminders } from "./reminderService.ts";
import { editBillingSettings } from "./settingsService.ts";

const api = setUpTestApi();

const createStudent = (rosterEntry = {}) => createRosterFamily(api, { rosterEntry });

async function postSelection({ director, academy, rosterEntry }, path) {
  const response = await api
    .as(director)
    .post(`/academies/${academy.id}${path}`)
    .send({ rosterEntryIds: [rosterEntry.id] })
    .expect(200);
  return response.body;
}
const previewReminder = (family) => postSelection(family, "/payment-reminders/preview");
const sendReminder = (family) => postSelection(family, "/payment-reminders");

it("pushes the previewed text to the guardian", async () => {
  const family = await createStudent();
  const [{ title, body }] = (await previewReminder(family)).reminders;

  await sendReminder(family);

  expect(await listPushes(api, family.parent)).toMatchObject([{ title, body }]);
});

it("pushes nothing to the student", async () => {
  const family = await createStudent();

  await sendReminder(family);

  expect(await listPushes(api, family.student)).toEqual([]);
});

it("names each unpaid month with its amount and due date", async () => {
  const family = await createStudent({ nextInvoiceMonth: "2026-12-01" });

  const { reminders } = await previewReminder(family);

  expect(reminders[0].body).toContain(
    "12월 학원비 300,000원 (납부일 12월 5일)\n1월 학원비 300,000원 (납부일 1월 5일)",
  );
});

it("omits an amount that the academy has not entered", async () => {
  const family = await createStudent({ amountKRW: null });

  const { reminders } = await previewReminder(family);

  expect(reminders[0].body).toContain("1월 학원비 (납부일 1월 5일)");
});

it("sends one reminder for concurrent sends", async () => {
  const family = await createStudent();

  await Promise.all(Array.from({ length: 8 }, () => sendReminder(family)));

  expect(await listPushes(api, family.parent)).toHaveLength(1);
});

it("skips a second reminder on the same Seoul day, across UTC midnight", async () => {
  const family = await createStudent();
  api.clock.setTime("2027-01-09T08:50:00+09:00");
  await sendReminder(family);
  api.clock.setTime("2027-01-09T23:59:00+09:00");

  expect(await sendReminder(family)).toMatchObject({
    sentCount: 0,
    skipped: [{ reason: "remindedToday" }],
  });
});

it("sends again after midnight in Seoul", async () => {
  const family = await createStudent();
  api.clock.setTime("2027-01-08T23:59:00+09:00");
  await sendReminder(family);
  api.clock.advanceTime({ minutes: 1 });

  expect(await sendReminder(family)).toEqual({ sentCount: 1, skipped: [] });
});

it("skips a fee that was paid between the preview and the send", async () => {
  const family = await createStudent();
  const rosterEntryId = family.rosterEntry.id;
  await previewReminder(family);
  await createPayment(api, family);

  expect(await sendReminder(family)).toEqual({
    sentCount: 0,
    skipped: [{ rosterEntryId, reason: "nothingDue" }],
  });
});

it("skips a student without a linked family", async () => {
  const family = await createStudent({ childId: null });

  expect(await sendReminder(family)).toMatchObject({
    sentCount: 0,
    skipped: [{ reason: "notLinked" }],
  });
});

it("ignores a student of another academy", async () => {
  const family = await createStudent();
  const { rosterEntry } = await createStudent();

  expect(await sendReminder({ ...family, rosterEntry })).toEqual({ sentCount: 0, skipped: [] });
});

it("states the balance after a partial payment", async () => {
  const family = await createStudent();
  await createPayment(api, family, { amountKRW: 200_000 });

  const { reminders } = await previewReminder(family);

  expect(reminders[0].body).toContain("1월 남은 학원비 100,000원");
});

it("states the bank account", async () => {
  const family = await createStudent();
  const bankAccount = {
    bankName: "예시은행",
    accountNumber: "000-12-345678",
    holderName: "박원장",
  };
  await editBillingSettings(api, family.owner, { bankAccount });

  const { reminders } = await previewReminder(family);

  expect(reminders[0].body).toContain("예시은행 000-12-345678 (박원장)");
});

it.each([
  [false, 0],
  [true, 1],
])(
  "sends a withdrawn student, with isChosenByName %s, %i reminders",
  async (isChosenByName, sentCount) => {
    const { owner, rosterEntry } = await createStudent({
      status: "withdrawn",
      statusFromDate: "2027-01-07",
    });

    const result = await sendReminders(api, owner, {
      rosterEntryIds: [rosterEntry.id],
      isChosenByName,
    });

    expect(result.sentCount).toBe(sentCount);
  },
);

it.each([
  { isAutoReminderEnabled: true, runDays: [9], pushCount: 0 },
  { isAutoReminderEnabled: true, runDays: [10, 10, 11], pushCount: 1 },
  { isAutoReminderEnabled: true, runDays: [13], pushCount: 1 },
  { isAutoReminderEnabled: false, runDays: [10], pushCount: 0 },
])(
  "sends $pushCount automatic reminders for day 10 in runs on days $runDays when enabled is $isAutoReminderEnabled",
  async ({ isAutoReminderEnabled, runDays, pushCount }) => {
    const family = await createStudent({ paymentDay: 10 });
    await editBillingSettings(api, family.owner, { isAutoReminderEnabled });

    for (const day of runDays) {
      setDate(api, getDayInMonth("2027-01", day));
      await sendDueRemindersJob.execute({}, api);
      await api.runJobs();
    }

    expect(await listPushes(api, family.parent)).toHaveLength(pushCount);
  },
);
