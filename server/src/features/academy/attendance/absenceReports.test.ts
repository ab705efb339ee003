import { describe, expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { createClassFamily } from "../../../../test/classCalendar.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const TODAY = "2027-01-08";
const REPORT = { kind: "absent", reason: "sick", note: "감기예요" };

async function createReporter() {
  const family = await createClassFamily(api);
  const { parent, child, asDirector, academyPath, rosterEntry } = family;
  const getReportPath = async (date) =>
    `/children/${child.id}/${await family.getSessionSuffix(date)}/absence-report`;
  return {
    ...family,
    sendReport: async (date = TODAY) =>
      api
        .as(parent)
        .put(await getReportPath(date))
        .send(REPORT),
    withdrawReport: async () =>
      api
        .as(parent)
        .delete(await getReportPath(TODAY))
        .expect(204),
    listReports: async () => (await asDirector.get(`${academyPath}/absence-reports`)).body.items,
    decideReport: async (decision) =>
      asDirector
        .put(`${await family.getSessionPath(TODAY)}/absence-reports/${rosterEntry.id}`)
        .send({ decision })
        .expect(204),
  };
}

describe("an absence report", () => {
  it("is listed for the academy", async () => {
    const { sendReport, listReports } = await createReporter();

    await sendReport();

    expect(await listReports()).toMatchObject([{ report: { ...REPORT, decision: "pending" } }]);
  });

  it("notifies the owner and the class's instructor once", async () => {
    const { sendReport, academy, classId, director } = await createReporter();
    const instructor = await createAcademyMember(api, academy.id, {
      role: "instructor",
      classIds: [classId],
    });
    await createAcademyMember(api, academy.id, { role: "instructor", classIds: [] });

    await Promise.all([sendReport(), sendReport()]);

    expect(await listNotifiedUserIds(api, "absenceReport")).toEqual(
      [director.id, instructor.id].toSorted(),
    );
  });

  it.each([
    ["2027-01-04", "classSessionEnded"],
    ["2027-01-01", "classSessionNotHeld"],
  ])("for %s is rejected with %s", async (date, code) => {
    const { sendReport } = await createReporter();

    expect((await sendReport(date)).body.code).toBe(code);
  });

  it("is removed by a withdrawal", async () => {
    const { sendReport, withdrawReport, listReports } = await createReporter();
    await sendReport();

    await withdrawReport();

    expect(await listReports()).toEqual([]);
  });
});

describe("the academy's decision", () => {
  it.each([
    ["excused", "excused"],
    ["unexcused", "absent"],
  ])("of %s produces the status %s", async (decision, status) => {
    const { sendReport, decideReport, listStatuses } = await createReporter();
    await sendReport();

    await decideReport(decision);

    expect(await listStatuses(TODAY)).toEqual([status]);
  });

  it("excuses a student who was already marked absent", async () => {
    const { sendReport, markStudent, decideReport, listStatuses } = await createReporter();
    await sendReport();
    await markStudent(TODAY, "absent");

    await decideReport("excused");

    expect(await listStatuses(TODAY)).toEqual(["excused"]);
  });

  it("is pushed to the guardians", async () => {
    const { sendReport, decideReport, parent } = await createReporter();
    await sendReport();

    await decideReport("excused");

    expect(await listPushBodies(api, parent)).toEqual([
      expect.stringContaining("결석 사유를 인정했어요"),
    ]);
  });
});

it("lists a child's sessions that have not ended", async () => {
  const { parent } = await createReporter();
  api.clock.advanceTime({ hours: 2 });

  const { body } = await api.as(parent).get("/me/class-sessions");

  expect(body.items[0]).toMatchObject({ childName: "민준", date: "2027-01-11" });
});
