import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import {
  createChild,
  createFamily,
  createTwoGuardianFamily,
} from "../../../dev/factories/families.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import { PushError } from "../../integrations/push/PushError.ts";
import { createSession } from "../identity/sessions/service.ts";
import { DevicePushSender } from "./DevicePushSender.ts";
import { enqueueNotification } from "./enqueueNotification.ts";
import { listFailedPushes } from "./failedPushQueries.ts";

const api = setUpTestApi();
const ALARM_ID = randomUUID();
let fcm;

beforeEach(() => {
  fcm = {
    isAvailable: true,
    failingToken: null,
    acceptedKinds: [],
    send(token, { data }) {
      if (!fcm.isAvailable || token === fcm.failingToken)
        return Promise.reject(new PushError("HTTP 503"));
      fcm.acceptedKinds.push(data.kind);
      return Promise.resolve({ status: "accepted" });
    },
  };
  api.pushSender = new DevicePushSender(api, { fcm });
});

async function registerParentDevice(family) {
  const pushToken = { platform: "android", token: "phone" };
  await api.as(family.parent).put("/me/push-token").send(pushToken).expect(204);
  return family;
}

async function notifyGuardians({ child }, kind, text = kind) {
  const title = { ko: text, en: text };
  await enqueueNotification(api, {
    kind,
    recipients: "guardians",
    childId: child.id,
    recordId: ALARM_ID,
    title,
    body: title,
  });
  await api.runJobs();
}

/** Returns a family whose parent has a working phone, and a second one whose pushes fail. */
async function createFamilyWithFailingPhone() {
  const family = await registerParentDevice(await createFamily(api));
  const token = await createSession(api, family.parent.id);
  fcm.failingToken = "secondPhone";
  const pushToken = { platform: "android", token: fcm.failingToken };
  await api.as({ token }).put("/me/push-token").send(pushToken).expect(204);
  return family;
}

const openAlarm = ({ child, parent }) =>
  api.as(parent).put(`/children/${child.id}/alarms/${ALARM_ID}/opened`).expect(204);

/** Returns a family whose push of `kind` has failed once. FCM stays unavailable. */
async function createFailedPush(kind) {
  const family = await registerParentDevice(await createFamily(api));
  fcm.isAvailable = false;
  await notifyGuardians(family, kind);
  return family;
}

/** Advances the injected clock and the queue, which uses PostgreSQL's, then runs the due jobs. */
async function runJobsAfter(seconds) {
  api.clock.advanceTime({ seconds });
  await api.db.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at := run_at - $1 * interval '1 second')
     FROM graphile_worker.jobs`,
    [seconds],
  );
  await api.runJobs();
}

describe("an alarm's push", () => {
  it("is sent within 15 s after an outage of more than three retries", async () => {
    await createFailedPush("alarm");
    for (let index = 0; index < 5; index++) await runJobsAfter(120);
    fcm.isAvailable = true;

    await runJobsAfter(15);

    expect(fcm.acceptedKinds).toEqual(["alarm"]);
  });

  it("is recorded as failed after 30 minutes", async () => {
    await createFailedPush("alarm");

    await runJobsAfter(1800);

    expect(await listFailedPushes(api.db, api.clock.now())).toMatchObject([{ kind: "alarm" }]);
  });

  it("is sent before a stop that was enqueued during its retry delay", async () => {
    const family = await createFailedPush("alarm");
    fcm.isAvailable = true;
    await notifyGuardians(family, "alarmStopped");

    await runJobsAfter(15);
    await runJobsAfter(15);

    expect(fcm.acceptedKinds).toEqual(["alarm", "alarmStopped"]);
  });
});

describe("a stop's push to a guardian with a failing second phone", () => {
  it("is sent to the working phone at once", async () => {
    const family = await createFamilyWithFailingPhone();
    await notifyGuardians(family, "alarm");

    await notifyGuardians(family, "alarmStopped");

    expect(fcm.acceptedKinds).toEqual(["alarm", "alarmStopped"]);
  });

  it("follows the alarm on the second phone when that recovers", async () => {
    const family = await createFamilyWithFailingPhone();
    await notifyGuardians(family, "alarm");
    await runJobsAfter(1);
    await notifyGuardians(family, "alarmStopped");
    Object.assign(fcm, { failingToken: null, acceptedKinds: [] });

    for (const seconds of [1, 15, 15]) await runJobsAfter(seconds);

    expect(fcm.acceptedKinds).toEqual(["alarm", "alarmStopped"]);
  });
});

describe("an alarm's mail", () => {
  it.each([
    [45, 0],
    [60, 1],
  ])("after an outage of %i s has a count of %i", async (seconds, expectedCount) => {
    await createFailedPush("alarm");

    await runJobsAfter(seconds);

    expect(api.mailer.sentMails).toHaveLength(expectedCount);
  });

  it("is sent to a guardian who has not opened the accepted push", async () => {
    const family = await registerParentDevice(await createFamily(api));
    await notifyGuardians(family, "alarm");

    await runJobsAfter(60);

    expect(api.mailer.sentMails.map((mail) => mail.to)).toEqual([family.parent.email]);
  });

  it("is not sent for the accepted stop of an opened alarm", async () => {
    const family = await registerParentDevice(await createFamily(api));
    await notifyGuardians(family, "alarm");
    await openAlarm(family);
    await notifyGuardians(family, "alarmStopped");

    await runJobsAfter(60);

    expect(api.mailer.sentMails).toEqual([]);
  });

  it("skips only the guardian who opened the alarm", async () => {
    const family = await registerParentDevice(await createTwoGuardianFamily(api));
    await notifyGuardians(family, "alarm");
    await openAlarm(family);

    await runJobsAfter(60);

    expect(api.mailer.sentMails.map((mail) => mail.to)).toEqual([family.guardian.email]);
  });

  it("is sent to a guardian whose phone has unregistered its push token", async () => {
    const family = await registerParentDevice(await createFamily(api));
    await api.as(family.parent).delete("/me/push-token").expect(204);
    await notifyGuardians(family, "alarm");

    await runJobsAfter(60);

    expect(api.mailer.sentMails.map((mail) => mail.to)).toEqual([family.parent.email]);
  });

  it("is followed by the mail of the stop", async () => {
    await notifyGuardians(await createFailedPush("alarm"), "alarmStopped");

    await runJobsAfter(60);

    expect(api.mailer.sentMails.map((mail) => mail.subject)).toEqual([
      "[학원길] alarm",
      "[학원길] alarmStopped",
    ]);
  });

  it("is not sent for a stop that a later alarm supersedes", async () => {
    const family = await createFailedPush("alarmStopped");
    fcm.isAvailable = true;
    await notifyGuardians(family, "alarm");

    await runJobsAfter(60);

    expect(api.mailer.sentMails.map((mail) => mail.subject)).toEqual(["[학원길] alarm"]);
  });

  it("is retried after an SMTP failure", async () => {
    await createFailedPush("alarm");
    vi.spyOn(api.mailer, "send").mockRejectedValueOnce(new Error("connection refused"));
    await runJobsAfter(60);

    await runJobsAfter(15);

    expect(api.mailer.sentMails).toHaveLength(1);
  });

  it("escapes HTML in the child's name", async () => {
    await notifyGuardians(await createFamily(api), "alarm", "<b>민준</b>");

    await runJobsAfter(60);

    expect(api.mailer.sentMails[0].html).not.toContain("<b>");
  });
});

describe("a superseded push", () => {
  it.each(["locationSharingEnded", "alarmStopped"])(
    "drops %s after a later alarm",
    async (kind) => {
      const family = await createFailedPush(kind);
      fcm.isAvailable = true;
      await notifyGuardians(family, "alarm");

      await runJobsAfter(15);

      expect(fcm.acceptedKinds).toEqual(["alarm"]);
    },
  );

  it("keeps a push when the later alarm is a sibling's", async () => {
    const { parent } = await createFailedPush("locationSharingEnded");
    fcm.isAvailable = true;
    await notifyGuardians({ child: await createChild(api, parent.id) }, "alarm");

    await runJobsAfter(15);

    expect(fcm.acceptedKinds).toEqual(["alarm", "locationSharingEnded"]);
  });
});
