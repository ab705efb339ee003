import { describe, expect, it } from "vitest";
import { createAcademyMember, createClass } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import {
  buildAssessmentInput,
  createAssessment,
  createNotice,
  createReportDraft,
} from "../../../../dev/factories/inbox.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

/** An instructor, a student of their class, and a student of no class of theirs. */
async function createTwoStudents() {
  const { academy, director } = await createAcademyOwner(api);
  const classIds = [(await createClass(api, academy.id)).id];
  const otherClassIds = [(await createClass(api, academy.id, "다른 반")).id];
  const instructor = await createAcademyMember(api, academy.id, { role: "instructor", classIds });
  const own = await createRosterEntry(api, academy.id, { classIds });
  const other = await createRosterEntry(api, academy.id, { classIds: otherClassIds });
  const path = `/academies/${academy.id}`;
  const readBody = async (suffix, user = instructor) =>
    (
      await api
        .as(user)
        .get(path + suffix)
        .expect(200)
    ).body;
  return {
    academy,
    rosterEntry: own,
    own,
    other,
    director,
    client: api.as(instructor),
    path,
    readBody,
  };
}

async function createSharedAssessment() {
  const students = await createTwoStudents();
  const grades = [students.own, students.other].map(({ id }) => ({
    rosterEntryId: id,
    score: 70,
    comment: "",
  }));
  const { id } = await createAssessment(api, students, { grades });
  return { ...students, url: `${students.path}/assessments/${id}` };
}

async function createSharedNotice() {
  const students = await createTwoStudents();
  const notice = await createNotice(api, students, {
    rosterEntryIds: [students.own.id, students.other.id],
  });
  return { ...students, notice };
}

describe("an instructor's roster", () => {
  it("has only their classes and students", async () => {
    const { own, readBody } = await createTwoStudents();

    expect(await readBody("/roster")).toMatchObject({
      classes: [{ id: own.classIds[0] }],
      entries: [{ id: own.id }],
    });
  });

  it("is empty without a class", async () => {
    const { academy, readBody } = await createTwoStudents();
    const instructor = await createAcademyMember(api, academy.id, { role: "instructor" });

    expect(await readBody("/roster", instructor)).toEqual({ classes: [], entries: [] });
  });

  it("omits fees and invoices", async () => {
    const { readBody } = await createTwoStudents();

    expect((await readBody("/roster")).entries).toMatchObject([
      { amountKRW: null, paymentDay: null, invoices: [] },
    ]);
  });

  it("omits the invoices of an entry's detail", async () => {
    const { own, readBody } = await createTwoStudents();

    expect((await readBody(`/roster/${own.id}`)).invoices).toEqual([]);
  });
});

it("lists only an instructor's students in the attendance book", async () => {
  const { own, readBody } = await createTwoStudents();

  expect((await readBody("/attendance/2027-01-08")).entries).toMatchObject([{ id: own.id }]);
});

it("lists only the reports of an instructor's students", async () => {
  const { academy, own, other, readBody } = await createTwoStudents();
  for (const rosterEntry of [own, other]) await createReportDraft(api, { academy, rosterEntry });

  expect((await readBody("/reports?period=2026-12")).items).toMatchObject([
    { rosterEntryId: own.id },
  ]);
});

it.each([
  ["/assessments", createAssessment],
  ["/notices", createNotice],
])("omits the %s of other classes for an instructor", async (suffix, createRecord) => {
  const { academy, other, readBody } = await createTwoStudents();
  await createRecord(api, { academy, rosterEntry: other });

  expect((await readBody(suffix)).items).toEqual([]);
});

it("returns isShared to an instructor for a notice of two classes", async () => {
  const { notice, readBody } = await createSharedNotice();

  expect((await readBody(`/notices/${notice.id}`)).isShared).toBe(true);
});

describe("an assessment of two classes", () => {
  it("has isShared only for the instructor", async () => {
    const { director, readBody } = await createSharedAssessment();

    expect((await readBody("/assessments")).items).toMatchObject([{ isShared: true }]);
    expect((await readBody("/assessments", director)).items).toMatchObject([{ isShared: false }]);
  });

  it("shows an instructor only their students' grades", async () => {
    const { own, readBody } = await createSharedAssessment();

    expect((await readBody("/assessments")).items).toMatchObject([
      { grades: [{ rosterEntryId: own.id }] },
    ]);
  });

  it("keeps the other class's grades when an instructor saves it", async () => {
    const shared = await createSharedAssessment();

    await shared.client
      .put(shared.url)
      .send(buildAssessmentInput(shared, { score: 90 }))
      .expect(204);

    const { items } = await shared.readBody("/assessments", shared.director);
    expect(new Set(items[0].grades.map(({ score }) => score))).toEqual(new Set([70, 90]));
  });

  it("rejects an instructor's change of its maximum", async () => {
    const shared = await createSharedAssessment();

    const { body } = await shared.client
      .put(shared.url)
      .send(buildAssessmentInput(shared, { max: 200 }));

    expect(body.code).toBe("sharedWithOtherClasses");
  });

  it("rejects its deletion by an instructor", async () => {
    const { client, url } = await createSharedAssessment();

    expect((await client.delete(url)).body.code).toBe("sharedWithOtherClasses");
  });
});

describe("a notice to two classes", () => {
  it("shows an instructor only their students as recipients", async () => {
    const { own, notice, readBody } = await createSharedNotice();

    expect((await readBody(`/notices/${notice.id}`)).recipients).toMatchObject([
      { rosterEntryId: own.id },
    ]);
  });

  it("rejects its deletion by an instructor", async () => {
    const { client, path, notice } = await createSharedNotice();

    const { body } = await client.delete(`${path}/notices/${notice.id}`);

    expect(body.code).toBe("sharedWithOtherClasses");
  });
});
