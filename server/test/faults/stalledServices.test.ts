import { describe, expect, it, vi } from "vitest";
import { createAcademy } from "../../dev/factories/academies.ts";
import { createScanningFamily, ENTRANCE_POSITION } from "../../dev/factories/attendance.ts";
import { createAssessment, createReportDraft } from "../../dev/factories/inbox.ts";
import { createNotification } from "../../dev/factories/notifications.ts";
import { createRosterFamily } from "../../dev/factories/roster.ts";
import { createUser } from "../../dev/factories/users.ts";
import { DevicePushSender } from "../../src/features/notifications/DevicePushSender.ts";
import { createApplicant } from "../verifications.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

/** Each starts work that calls one outside service, with `callService` in place of that call. */
const WORK_BY_SERVICE = {
  async SMTP(callService) {
    vi.spyOn(api.mailer, "send").mockImplementation(callService);
    await api.guest.post("/auth/request-code").send({ email: "mom@example.com" });
  },
  async tax(callService) {
    vi.spyOn(api.businessRegistry, "getStatus").mockImplementation(callService);
    const applicant = await createApplicant(api);
    await applicant.submitVerification({ academyId: (await createAcademy(api)).id });
  },
  async push(callService) {
    api.pushSender = new DevicePushSender(api, { fcm: { send: callService } });
    const user = await createUser(api);
    await api.as(user).put("/me/push-token").send({ platform: "android", token: "phone" });
    await createNotification(api, user.id);
    await api.runJobs();
  },
  async model(callService) {
    api.reportGenerator = { writeSummary: callService };
    const family = await createRosterFamily(api);
    await createAssessment(api, family);
    await createReportDraft(api, family);
    await api.runJobs();
  },
};

/** Runs `callback` while the work waits for the service, then fails the service's call. */
async function runDuringStall(startWork, callback) {
  let work;
  const failCall = await new Promise((resolve) => {
    work = startWork(() => new Promise((_resolveCall, rejectCall) => resolve(rejectCall)));
  });
  try {
    return await callback();
  } finally {
    failCall(new Error("simulated timeout"));
    await work;
  }
}

describe.each(Object.entries(WORK_BY_SERVICE))("a stalled %s call", (_name, startWork) => {
  it("holds no database connection", async () => {
    const busyConnectionCount = await runDuringStall(
      startWork,
      () => api.pool.totalCount - api.pool.idleCount,
    );

    expect(busyConnectionCount).toBe(0);
  });

  it("does not block a scan", async () => {
    const { student, code } = await createScanningFamily(api);

    const response = await runDuringStall(startWork, () =>
      api
        .as(student)
        .post("/attendance")
        .send({ ...code, ...ENTRANCE_POSITION }),
    );

    expect(response.status).toBe(200);
  });
});
